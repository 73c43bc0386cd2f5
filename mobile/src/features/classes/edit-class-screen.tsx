import type { Class } from '@classroom/domain/snapshot';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useRosterCommands } from '../../services/account-context';
import { MissingRowScreen } from '../navigation/missing-row-screen';
import { useRouteClass } from '../navigation/use-route-rows';
import { type ClassFields, ClassForm } from './class-form';
import { useClassCounts } from './use-class-counts';
import { useConfirmClassDeletion } from './use-confirm-class-deletion';

export function EditClassScreen(): ReactNode {
  const classRow = useRouteClass();
  return classRow ? <ClassEditor classRow={classRow} /> : <MissingRowScreen rowKind="class" />;
}

function ClassEditor({ classRow }: { classRow: Class }): ReactNode {
  const { updateClass, deleteClass } = useRosterCommands();
  const [initialFields] = useState({ name: classRow.name, color: classRow.color });
  const counts = useClassCounts(classRow.id);
  const confirmDeletion = useConfirmClassDeletion(classRow);

  // Only edited fields are saved, so a change that arrived from another device meanwhile survives.
  function handleSave({ name, color }: ClassFields): void {
    updateClass(classRow.id, {
      ...(name !== initialFields.name && { name }),
      ...(color !== initialFields.color && { color }),
    });
    router.back();
  }

  function handleDelete(): void {
    router.dismissTo('/');
    deleteClass(classRow.id);
  }

  return (
    <ClassForm
      classId={classRow.id}
      initialFields={initialFields}
      counts={counts}
      onSave={handleSave}
      deletion={{ confirmDeletion, onDelete: handleDelete }}
    />
  );
}
