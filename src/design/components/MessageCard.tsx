import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { IconName } from '../icons';
import { flow } from '../layout';
import { useLook } from '../theme';
import { space } from '../tokens';
import { Card } from './Card';
import { IconTile } from './Icon';
import { Text } from './Text';

interface Props {
  /** Without one, it shows that work is under way. */
  icon?: IconName;
  title: string;
  body?: string;
  children?: ReactNode;
}

/** Stands where content would be, and says what to do next. */
export function MessageCard({ icon, title, body, children }: Props): ReactElement {
  const { palette } = useLook();
  return (
    <Card>
      <View style={[flow.centre, flow.stack, styles.message]}>
        {icon ? (
          <IconTile name={icon} size={56} />
        ) : (
          <ActivityIndicator aria-label={title} size="large" color={palette.accent} />
        )}
        <Text role="heading" aria-level={2} size="title" centred>
          {title}
        </Text>
        {body && (
          <Text ink="muted" centred>
            {body}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ message: { paddingVertical: space.tight } });
