import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import { NoticeScreen } from '../navigation/notice-screen';

export function NoSummaryScreen(): ReactNode {
  return (
    <NoticeScreen
      icon={Clock}
      title="No summary yet"
      message="Start a session on the dashboard. Its summary opens when you end it."
    />
  );
}
