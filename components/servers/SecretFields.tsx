import { getStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, LinkButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field, secretInput } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { copyText } from '@/stores/device/feedback';
import type { ServerFormState } from '@/hooks/servers/useServerForm';
import { t } from '@/localization';
import { showToast } from '@/stores/device/toast';
import type { ExtraHeader } from '@/types/server';

interface KeyFieldProps {
  value: string;
  onChange: (value: string) => void;
  error?: string;
  placeholder?: string;
}

export function PasteButton({ onPaste }: { onPaste: (text: string) => void }): ReactElement {
  const paste = async (): Promise<void> => {
    const text = await getStringAsync().catch(() => '');
    if (text === '') showToast(t.serverForm.clipboardEmpty);
    else onPaste(text);
  };
  return (
    <IconButton
      icon="clipboard-outline"
      tone="accent"
      label={t.serverForm.paste}
      onPress={() => void paste()}
    />
  );
}

export function KeyField({ value, onChange, error, placeholder }: KeyFieldProps): ReactElement {
  const [isMasked, setMasked] = useState(true);
  const buttons = (
    <View style={styles.row}>
      <IconButton
        icon={isMasked ? 'eye-outline' : 'eye-off-outline'}
        label={isMasked ? t.serverForm.showKey : t.serverForm.hideKey}
        onPress={() => setMasked(!isMasked)}
      />
      <PasteButton onPaste={onChange} />
    </View>
  );
  return (
    <View>
      <Field
        label={t.serverForm.apiKey}
        mono
        {...secretInput(isMasked)}
        {...{ value, error, placeholder }}
        onChangeText={onChange}
        trailing={buttons}
      />
      <View style={[styles.row, styles.command]}>
        <View style={styles.fill}>
          <Text variant="caption" tone="faint">
            {t.serverForm.commandIntro}
          </Text>
          <Text variant="mono" tone="quiet" selectable>
            {t.serverForm.command}
          </Text>
        </View>
        <IconButton
          icon="copy-outline"
          label={t.action.copy(t.serverForm.commandName)}
          onPress={() => void copyText(t.serverForm.command)}
        />
      </View>
    </View>
  );
}

export function HeaderFields({ state, canAdd }: { state: ServerFormState; canAdd: boolean }): ReactElement {
  const { form, reading, saved, showsErrors, edit } = state;
  const setHeaders = (headers: ExtraHeader[]): void => edit((current) => ({ ...current, headers }));
  const change = (at: number, patch: Partial<ExtraHeader>): void =>
    setHeaders(form.headers.map((header, index) => (index === at ? { ...header, ...patch } : header)));
  return (
    <>
      {form.headers.map(({ name, value }, index) => {
        const errors = showsErrors ? reading.errors.headers[index] : undefined;
        const isKept = reading.keepsSecrets && saved?.headerNames.includes(name);
        const remove = (): void => setHeaders(form.headers.filter((_, other) => other !== index));
        return (
          <Card key={index}>
            <Field
              label={t.headers.name(index + 1)}
              mono
              value={name}
              error={errors?.name}
              onChangeText={(text) => change(index, { name: text })}
              trailing={
                <IconButton
                  icon="trash-outline"
                  label={t.action.remove(t.headers.title(index + 1))}
                  onPress={remove}
                />
              }
            />
            <Field
              label={t.headers.value(index + 1)}
              mono
              {...secretInput(true)}
              value={value}
              error={errors?.value}
              placeholder={isKept ? t.headers.valueKept : undefined}
              onChangeText={(text) => change(index, { value: text })}
            />
          </Card>
        );
      })}
      {canAdd && (
        <LinkButton
          icon="add"
          label={t.headers.add}
          onPress={() => setHeaders([...form.headers, { name: '', value: '' }])}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  command: { paddingTop: space.sm, paddingRight: space.xs },
  fill: { flex: 1, gap: 2 },
});
