import { StyleSheet } from 'react-native';

import { spacing } from 'constants/theme/layout';

import { Button } from './Button';
import { Card } from './Card';
import type { IconComponent } from './Icon';
import { ProBadge } from './ProBadge';
import { Row } from './Row';
import { Text } from './Text';

interface ProUpsellCardProps {
  title: string;
  body: string;
  actionLabel: string;
  actionIcon?: IconComponent;
  onPress: () => void;
}

export function ProUpsellCard({
  title,
  body,
  actionLabel,
  actionIcon,
  onPress,
}: ProUpsellCardProps) {
  return (
    <Card>
      <Row>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        <ProBadge isLocked />
      </Row>
      <Text variant="caption" tone="secondary">
        {body}
      </Text>
      <Button
        variant="outline"
        label={actionLabel}
        icon={actionIcon}
        onPress={onPress}
        style={styles.action}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  action: { marginTop: spacing.xs },
});
