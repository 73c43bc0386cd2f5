import { MAX_CLASS_NAME_LENGTH } from '@classroom/domain/limits';
import { classNameSchema, normalizeName } from '@classroom/domain/names';
import { type Class, classColorSchema } from '@classroom/domain/snapshot';
import { isDuplicateClassName } from '@classroom/domain/snapshot-queries';
import { revalidateLogic, useForm, useSelector } from '@tanstack/react-form';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { useRoster } from '../../services/account-context';
import { ActionRow } from '../../ui/action-row';
import { FormTextField } from '../../ui/form-text-field';
import { ListGroup } from '../../ui/list-group';
import { Screen } from '../../ui/screen';
import { ModalHeader } from '../navigation/modal-header';
import { useDiscardGuard } from '../navigation/use-discard-guard';
import { ClassTileContent } from './class-tile-content';
import { ColorPicker } from './color-picker';
import type { ClassCounts } from './use-class-counts';

export type ClassFields = Pick<Class, 'name' | 'color'>;

interface ClassFormProps {
  /** Undefined for a new class. */
  classId?: string;
  initialFields: ClassFields;
  counts: ClassCounts;
  onSave: (fields: ClassFields) => void;
  deletion?: { confirmDeletion: () => Promise<boolean>; onDelete: () => void };
}

export function ClassForm({
  classId,
  initialFields,
  counts,
  onSave,
  deletion,
}: ClassFormProps): ReactNode {
  const classes = useRoster((state) => state.snapshot.classes);
  const schema = z.object({
    name: classNameSchema.refine(
      (name) => !isDuplicateClassName(classes, { id: classId, name }),
      'You already have a class with this name.',
    ),
    color: classColorSchema,
  });
  const form = useForm({
    defaultValues: initialFields,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: ({ value }): void => finishEditing(() => onSave(schema.parse(value))),
  });
  const { name, color } = useSelector(form.store, (state) => state.values);
  const { finishEditing } = useDiscardGuard({
    hasUnsavedEdits: name !== initialFields.name || color !== initialFields.color,
  });
  const handleSubmit = (): void => void form.handleSubmit();

  async function handleDelete(): Promise<void> {
    if (deletion && (await deletion.confirmDeletion())) finishEditing(deletion.onDelete);
  }

  return (
    <Screen>
      <ModalHeader closeLabel="Cancel" action={{ label: 'Save', onPress: handleSubmit }} />
      <ClassTileContent {...counts} name={normalizeName(name) || 'New class'} color={color} />
      <form.Field name="name">
        {(field) => (
          <FormTextField
            field={field}
            label="Name"
            placeholder="For example, Room 4"
            characterLimit={MAX_CLASS_NAME_LENGTH}
            autoFocus={classId === undefined}
            enterKeyHint="done"
            onSubmitEditing={handleSubmit}
          />
        )}
      </form.Field>
      <ColorPicker selectedColor={color} onSelect={(value) => form.setFieldValue('color', value)} />
      {deletion ? (
        <ListGroup>
          <ActionRow
            icon={Trash}
            label="Delete class"
            isDestructive
            onPress={() => void handleDelete()}
          />
        </ListGroup>
      ) : null}
    </Screen>
  );
}
