import { HistoryTab } from '@/components/history/HistoryTab';

export default function HistoryScreen() {
  return <HistoryTab />;
}
