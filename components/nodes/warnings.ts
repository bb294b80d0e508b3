import type { NoticeItem } from '@/components/ui/Notices';

export const asWarnings = (lines: string[]): NoticeItem[] =>
  lines.map((title) => ({ tone: 'warning', title }));
