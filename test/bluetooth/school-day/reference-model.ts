import type { Classroom } from '../set-up-classroom';
import { STUDENT_IDS, WATCH_IDS } from './day-events';

/**
 * Derives each student's last reading and total from the bytes that the BLE client delivers. It
 * shares no code with the app, so that the two can be compared.
 */
export function createReferenceModel({ simulator, roster, getDeviceId }: Classroom) {
  const lastReadingsByStudentId = new Map<string, { state: string; receivedAtMs: number }>();
  const fidgetMsByStudentId = new Map(STUDENT_IDS.map((studentId) => [studentId, 0]));
  const packetCounts = { accepted: 0, ignored: 0 };

  function addReading(studentId: string, state: string) {
    const receivedAtMs = performance.now();
    const previousReading = lastReadingsByStudentId.get(studentId);
    if (previousReading && previousReading.state !== 'calm') {
      const gapMs = Math.min(receivedAtMs - previousReading.receivedAtMs, 10_000);
      fidgetMsByStudentId.set(studentId, (fidgetMsByStudentId.get(studentId) ?? 0) + gapMs);
    }
    lastReadingsByStudentId.set(studentId, { state, receivedAtMs });
  }

  function createPacketHandler(deviceId: string) {
    const watchId = WATCH_IDS.find((id) => getDeviceId(id) === deviceId);
    let lastSequenceNumber: number | undefined;
    return (bytes: Buffer) => {
      const state = bytes.length >= 4 && ['calm', 'low', 'high'][bytes.readUInt8(0)];
      const student = roster.store
        .getState()
        .snapshot.students.find((row) => row.watchId === watchId);
      if (!state || bytes[1] === lastSequenceNumber) {
        packetCounts.ignored += 1;
        return;
      }
      packetCounts.accepted += 1;
      lastSequenceNumber = bytes[1];
      if (student) addReading(student.id, state);
    };
  }

  const bleClient = simulator.getBleClient();
  const monitorCharacteristic = bleClient.monitorCharacteristicForDevice;
  bleClient.monitorCharacteristicForDevice = (deviceId, service, characteristic, listener) => {
    const handlePacket = createPacketHandler(deviceId);
    let isRemoved = false;
    const subscription = monitorCharacteristic(
      deviceId,
      service,
      characteristic,
      (error, result) => {
        if (result && !isRemoved) handlePacket(Buffer.from(result.value ?? '', 'base64'));
        listener(error, result);
      },
    );
    return {
      remove: () => {
        isRemoved = true;
        subscription.remove();
      },
    };
  };

  roster.store.subscribe(({ snapshot }, { snapshot: previousSnapshot }) => {
    snapshot.students
      .filter(({ watchId }, index) => watchId !== previousSnapshot.students[index]?.watchId)
      .forEach(({ id }) => lastReadingsByStudentId.delete(id));
  });

  return { lastReadingsByStudentId, fidgetMsByStudentId, packetCounts };
}
