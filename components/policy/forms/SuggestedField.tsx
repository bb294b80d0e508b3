import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LinkButton } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { PickerSheet, type PickerOption } from '@/components/ui/PickerSheet';
import { Fact } from '@/components/ui/Row';
import { useFormSetting } from '@/hooks/policy/useFormSource';

interface SuggestedFieldProps {
  label: string;
  hint: string;
  value: string;
  onChange: (value: string) => void;
  pickLabel: string;
  suggest: () => PickerOption[];
}

/** An address or a route, which can be typed or taken from the tailnet. */
export function SuggestedField({
  label,
  hint,
  value,
  onChange,
  pickLabel,
  suggest,
}: SuggestedFieldProps): ReactElement {
  const [options, setOptions] = useState<PickerOption[] | null>(null);
  if (!useFormSetting().isEditable)
    return (
      <Section>
        <Fact mono label={label} value={value} copies={value} />
      </Section>
    );
  return (
    <View>
      <Field
        {...{ label, hint, value }}
        keyboardType="numbers-and-punctuation"
        mono
        onChangeText={onChange}
      />
      <LinkButton label={pickLabel} onPress={() => setOptions(suggest())} />
      {options && (
        <PickerSheet title={pickLabel} options={options} onPick={onChange} onClose={() => setOptions(null)} />
      )}
    </View>
  );
}
