import type { ReactNode } from 'react';
import { useAfterFirstPaint, useAfterPaint } from '@/hooks/ui/useAfterPaint';

/** The end of a long screen. It waits for the top, and for whatever the top has put off by a frame. */
export function DrawnLast({ children }: { children: ReactNode }): ReactNode {
  return useAfterPaint(useAfterFirstPaint()) && children;
}
