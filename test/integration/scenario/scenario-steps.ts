import fc from 'fast-check';

const DAY_MS = 86_400_000;

// Creates outnumber deletes, so that the devices have shared rows on which to conflict.
const EDIT_WEIGHTS = {
  createClass: 2,
  renameClass: 1,
  recolorClass: 1,
  deleteClass: 1,
  createStudents: 3,
  renameStudent: 4,
  reorderStudents: 2,
  deleteStudent: 1,
  createWatch: 2,
  relabelWatch: 1,
  deleteWatch: 1,
  assignWatch: 4,
  assignAllWatches: 1,
  unassignWatch: 1,
};

const EVENT_WEIGHTS = {
  syncDevice: 6,
  deliverRequest: 8,
  dropRequest: 1,
  dropResponse: 4,
  /** The request times out on the device, and reaches the server in a later step. */
  delayRequest: 1,
  deliverDelayedRequest: 2,
  restartApp: 3,
  toggleNetwork: 1,
  setClockSkew: 2,
};

export type EditName = keyof typeof EDIT_WEIGHTS;
export type EventName = keyof typeof EVENT_WEIGHTS;

export interface StepValues {
  deviceIndex: number;
  /** Selects the edited row, modulo the number of rows that the device shows. */
  rowIndex: number;
  /** Selects the new value. */
  valueIndex: number;
  clockSkewMs: number;
}

export type ScenarioStep = StepValues & ({ edit: EditName } | { event: EventName });

function createNameArbitrary<Name extends string>(weights: Record<Name, number>) {
  const choices = [];
  for (const name in weights) {
    choices.push({ arbitrary: fc.constant<Name>(name), weight: weights[name] });
  }
  return fc.oneof(...choices);
}

const valueArbitraries = {
  deviceIndex: fc.nat(2),
  rowIndex: fc.nat(11),
  valueIndex: fc.nat(11),
  clockSkewMs: fc.integer({ min: -DAY_MS, max: DAY_MS }),
};

export const scenarioArbitrary: fc.Arbitrary<ScenarioStep[]> = fc.array(
  fc.oneof(
    fc.record({ edit: createNameArbitrary(EDIT_WEIGHTS), ...valueArbitraries }),
    fc.record({ event: createNameArbitrary(EVENT_WEIGHTS), ...valueArbitraries }),
  ),
  { maxLength: 120, size: 'max' },
);
