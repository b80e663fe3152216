import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, MAX_CONTROL_FONT_SCALE, Sheet, TextField } from '../../../shared/ui';
import type { SectionName } from '../domain/inputs';
import type { CostField, CostFormViewModel } from '../hooks/useCostForm';

const MAX_INPUT_LENGTH = 16;

function NumberField({ field }: { field: CostField }): ReactElement {
  // A price has too many digits for half of a small screen.
  const widthClass = field.name === 'buyAed' ? 'w-full' : 'min-w-[136px] grow basis-2/5';
  return (
    <View className={widthClass}>
      <TextField
        testID={`cost-field-${field.name}`}
        label={field.label}
        // Uncontrolled: a sheet's content renders a frame late, which would move the caret.
        defaultValue={field.text}
        placeholder={field.placeholder}
        error={field.error}
        inputMode="decimal"
        maxLength={MAX_INPUT_LENGTH}
        selectTextOnFocus
        onChangeText={field.setText}
        trailing={
          <AppText size="caption" color="textSecondary" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {field.unit}
          </AppText>
        }
      />
    </View>
  );
}

interface CostFormSheetProps {
  section: SectionName;
  emirateName: string;
  form: CostFormViewModel;
}

export function CostFormSheet({ section, emirateName, form }: CostFormSheetProps): ReactElement {
  const { t } = useTranslation('costs');
  return (
    <Sheet isOpen={form.isOpen} title={t(`sections.${section}.title`)} onClose={form.dismiss}>
      <AppText size="caption" color="textSecondary">
        {t(`sections.${section}.scope`, { emirate: emirateName })}
      </AppText>
      <View className="flex-row flex-wrap gap-3 py-4">
        {form.fields.map(field => (
          <NumberField key={field.name} field={field} />
        ))}
      </View>
      <View className="flex-row gap-2.5">
        {form.isEdited && (
          <Button
            variant="secondary"
            label={t(section === 'MORTGAGE' ? 'form.removeMortgage' : 'form.reset')}
            testID="cost-form-reset"
            className="flex-1"
            onPress={form.reset}
          />
        )}
        <Button label={t('form.apply')} testID="cost-form-apply" className="flex-1" onPress={form.submit} />
      </View>
    </Sheet>
  );
}
