import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldError } from 'components/FieldError';
import { SCENARIO_ICONS } from 'components/icons';
import { IconTile } from 'components/IconTile';
import { OptionCard } from 'components/OptionCard';
import { Text } from 'components/Text';
import { spacing } from 'constants/theme/layout';
import {
  type Goal,
  MAX_GOAL_SCENARIOS,
  type Scenario,
  SCENARIOS,
} from 'domain/goal';

export function ScenarioPicker({ control }: { control: Control<Goal> }) {
  const { t } = useTranslation(['goals', 'common']);
  const { field, fieldState } = useController({ control, name: 'scenarios' });
  const isFull = field.value.length === MAX_GOAL_SCENARIOS;

  function toggleScenario(scenario: Scenario) {
    field.onChange(
      field.value.includes(scenario)
        ? field.value.filter(selected => selected !== scenario)
        : [...field.value, scenario],
    );
  }

  return (
    <>
      {fieldState.invalid ? (
        <FieldError message={t('missingScenario')} />
      ) : (
        <Text tone="secondary">
          {t(isFull ? 'scenariosFullHint' : 'scenariosHint')}
        </Text>
      )}
      {SCENARIOS.map(scenario => {
        const isSelected = field.value.includes(scenario);
        return (
          <OptionCard
            key={scenario}
            role="checkbox"
            isSelected={isSelected}
            isDisabled={isFull && !isSelected}
            onPress={() => toggleScenario(scenario)}
            style={styles.option}
          >
            <IconTile
              icon={SCENARIO_ICONS[scenario]}
              tone={isSelected ? 'primary' : 'neutral'}
            />
            <Text weight="semibold" style={styles.name}>
              {t(`common:scenarios.${scenario}`)}
            </Text>
          </OptionCard>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  option: { paddingVertical: 7, paddingLeft: spacing.sm },
  name: { flex: 1 },
});
