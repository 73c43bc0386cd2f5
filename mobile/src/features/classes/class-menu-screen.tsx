import type { Class } from '@classroom/domain/snapshot';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { useRosterCommands } from '../../services/account-context';
import { ActionRow } from '../../ui/action-row';
import { ListGroup } from '../../ui/list-group';
import { SheetScreen } from '../../ui/sheet-screen';
import { MissingRowScreen } from '../navigation/missing-row-screen';
import { useRouteClass } from '../navigation/use-route-rows';
import { ClassTileContent } from './class-tile-content';
import { useClassCounts } from './use-class-counts';
import { useConfirmClassDeletion } from './use-confirm-class-deletion';

export function ClassMenuScreen(): ReactNode {
  const classRow = useRouteClass();
  return classRow ? <ClassMenu classRow={classRow} /> : <MissingRowScreen rowKind="class" />;
}

function ClassMenu({ classRow }: { classRow: Class }): ReactNode {
  const { deleteClass } = useRosterCommands();
  const counts = useClassCounts(classRow.id);
  const confirmDeletion = useConfirmClassDeletion(classRow);

  async function handleDelete(): Promise<void> {
    if (!(await confirmDeletion())) return;
    router.back();
    deleteClass(classRow.id);
  }

  return (
    <SheetScreen title="Class options" onDone={() => router.back()}>
      <ClassTileContent {...counts} name={classRow.name} color={classRow.color} />
      <ListGroup>
        <ActionRow
          icon={Pencil}
          label="Edit"
          onPress={() => router.replace(`/classes/${classRow.id}/edit`)}
        />
        <ActionRow
          icon={Users}
          label="Roster"
          onPress={() => router.replace(`/classes/${classRow.id}/roster`)}
        />
        <ActionRow icon={Trash} label="Delete" isDestructive onPress={() => void handleDelete()} />
      </ListGroup>
    </SheetScreen>
  );
}
