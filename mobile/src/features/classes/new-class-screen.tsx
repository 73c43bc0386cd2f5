import { MAX_CLASSES_PER_ACCOUNT } from '@classroom/domain/limits';
import { type Class, type ClassColor, classColorSchema } from '@classroom/domain/snapshot';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';

import { useRosterCommands, useSnapshot } from '../../services/account-context';
import { NoticeScreen } from '../navigation/notice-screen';
import { ClassForm } from './class-form';

function suggestClassColor(classes: Class[]): ClassColor {
  const usedColors = new Set(classes.map(({ color }) => color));
  return classColorSchema.options.find((color) => !usedColors.has(color)) ?? 'blue';
}

export function NewClassScreen(): ReactNode {
  const { createClass } = useRosterCommands();
  const [initialClasses] = useState(useSnapshot().classes);

  if (initialClasses.length >= MAX_CLASSES_PER_ACCOUNT) {
    return (
      <NoticeScreen
        icon={Users}
        title="No room for another class"
        message={`An account holds up to ${MAX_CLASSES_PER_ACCOUNT} classes. Delete one that you no longer need.`}
      />
    );
  }

  return (
    <ClassForm
      initialFields={{ name: '', color: suggestClassColor(initialClasses) }}
      counts={{ studentCount: 0, connectedCount: 0 }}
      onSave={(fields) => {
        const classId = createClass(fields);
        router.replace(`/classes/${classId}/roster`);
      }}
    />
  );
}
