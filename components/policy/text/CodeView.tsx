'use dom';

import { useFonts } from 'expo-font';
import { IS_DOM, type DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import type { Command, Loaded, Mark, Matches, TextChange } from '@/types/codeView';
import { confinePage } from './page/confine';
import { PolicyEditor, type Settings } from './page/PolicyEditor';

// On a phone this file is a page of its own. All its props cross to it as JSON whenever one changes,
// so the text is not among them: the page asks for it, and sends back only what was typed.

export interface CodeViewProps extends Settings {
  generation: number;
  marks: Mark[];
  query: string;
  /** Runs once for each `id`. */
  command: (Command & { id: number }) | null;
  load: () => Promise<Loaded>;
  onEdit: (generation: number, changes: TextChange[]) => void;
  onMatches: (matches: Matches) => void;
  dom?: DOMProps;
}

if (IS_DOM) confinePage();

/** Props arrive as new objects each time, so effects go by what they hold. */
const contentOf = JSON.stringify;

export default function CodeView(props: CodeViewProps): ReactElement {
  const { label, isEditable, fontFamily, fontSize, palette, generation, marks, query, command } = props;
  const settings = { label, isEditable, fontFamily, fontSize, palette };
  const frame = useRef<HTMLDivElement>(null);
  const editor = useRef<PolicyEditor>(null);
  const [loaded, setLoaded] = useState<number | null>(null);
  const isReady = loaded !== null;
  useFonts({ [fontFamily]: require('@/assets/fonts/JetBrainsMonoNL_400Regular.ttf') });

  const countMatches = useEffectEvent(() => editor.current && props.onMatches(editor.current.matches()));
  const onEdit = useEffectEvent((typedIn: number, changes: TextChange[]) => {
    props.onEdit(typedIn, changes);
    if (query) countMatches();
  });
  const load = useEffectEvent(() => props.load());
  const configure = useEffectEvent(() => editor.current?.configure(settings));
  const mark = useEffectEvent(() => editor.current?.mark(marks));
  const run = useEffectEvent(() => {
    if (command) editor.current?.run(command);
    if (query) countMatches();
  });

  useEffect(() => {
    const made = new PolicyEditor(frame.current as HTMLDivElement, (...typed) => onEdit(...typed));
    editor.current = made;
    return () => made.destroy();
  }, []);

  useEffect(() => {
    let isCurrent = true;
    void load().then((result) => {
      if (!isCurrent) return;
      editor.current?.load(result);
      configure();
      setLoaded(result.generation);
    });
    return () => void (isCurrent = false);
  }, [generation]);

  const [settingsKey, marksKey] = [contentOf(settings), contentOf(marks)];
  useEffect(() => void (isReady && configure()), [isReady, settingsKey]);
  useEffect(() => void (loaded !== null && mark()), [loaded, marksKey]);
  useEffect(() => void (isReady && run()), [isReady, command?.id]);
  useEffect(() => {
    if (loaded === null) return;
    editor.current?.find(query);
    countMatches();
  }, [loaded, query]);

  return <div ref={frame} style={{ position: 'absolute', inset: 0 }} />;
}
