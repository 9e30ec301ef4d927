import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, pressedLook, radii, shadows, space, toned, tones } from '@/lib/theme';
import type { Tone } from '@/lib/warehouse/statuses';
import { figure } from '@/lib/warehouse/wording';

import { Badge, type BadgeProps } from './badge';
import { Box } from './plain';
import { Text } from './text';

type Props = {
  /** A barcode, SKU, bin code or order number, set upright above the title. */
  code?: string;
  title?: string;
  detail?: string;
  location?: string;
  badge?: BadgeProps | BadgeProps[];
  /** The stripe. Follows the first badge unless given. */
  tone?: Tone;
  /** A large number at the right, with a word beneath. */
  figure?: { value: string | number; caption?: string };
  /** The trailing icon. A card that can be pressed shows a chevron unless given. */
  icon?: LucideIcon;
  onPress?: () => void;
  children?: ReactNode;
  /** Buttons go here, outside the part that can be pressed. */
  actions?: ReactNode;
  /** One control at the top right, in place of the chevron and outside the part that can be pressed. */
  corner?: ReactNode;
  testID?: string;
};

export function Card(props: Props): ReactNode {
  'use memo';
  const { code, title, detail, location, figure: amount, onPress, children, actions, corner } = props;
  const badges = [props.badge ?? []].flat();
  const tone = props.tone ?? badges[0]?.tone ?? 'info';
  const Icon = props.icon ?? (onPress && !corner ? ChevronRight : undefined);
  const face = (
    <>
      <Box style={[styles.row, Boolean(corner) && styles.besideCorner]}>
        <Box style={styles.words}>
          {code ? <Text variant="code">{code}</Text> : null}
          {title ? <Text variant="title">{title}</Text> : null}
          {detail ? <Text variant="small">{detail}</Text> : null}
          {location ? (
            <Box style={styles.location}>
              <MapPin size={16} color={colors.navy} />
              <Text variant="code" style={styles.words}>
                {location}
              </Text>
            </Box>
          ) : null}
          {badges.length > 0 && (
            <Box style={styles.badges}>
              {badges.map((badge) => (
                <Badge key={badge.label} {...badge} />
              ))}
            </Box>
          )}
        </Box>
        {amount && (
          <Box style={styles.figure}>
            <Text variant="quantity">{typeof amount.value === 'number' ? figure(amount.value) : amount.value}</Text>
            {amount.caption ? <Text variant="small">{amount.caption}</Text> : null}
          </Box>
        )}
        {Icon && <Icon size={24} color={props.icon ? tones[tone].ink : colors.navy} />}
      </Box>
      {children}
    </>
  );
  return (
    <Box style={[styles.surface, styles.card]} testID={props.testID}>
      <Box style={[styles.stripe, toned[tone].stripe]} />
      <Box style={styles.body}>
        {onPress ? (
          <Pressable role="button" onPress={onPress} style={({ pressed }) => [styles.face, pressed && pressedLook]}>
            {face}
          </Pressable>
        ) : (
          <Box style={styles.face}>{face}</Box>
        )}
        {corner ? <Box style={styles.corner}>{corner}</Box> : null}
        {actions ? <Box style={styles.actions}>{actions}</Box> : null}
      </Box>
    </Box>
  );
}

/** A plain white card for content of any shape. */
export function Panel({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }): ReactNode {
  return <Box style={[styles.surface, styles.panel, style]}>{children}</Box>;
}

const styles = StyleSheet.create({
  surface: {
    backgroundColor: colors.white,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    ...shadows.light,
  },
  card: { flexDirection: 'row', overflow: 'hidden' },
  panel: { padding: space.lg, gap: space.md },
  stripe: { width: 8 },
  body: { flex: 1, position: 'relative' },
  face: { padding: space.lg, gap: space.sm, outlineOffset: -4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  besideCorner: { paddingRight: 44 },
  corner: { position: 'absolute', top: space.sm, right: space.sm },
  words: { flex: 1, gap: 2 },
  location: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
  figure: { alignItems: 'flex-end', maxWidth: '50%' },
  actions: { paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.sm },
});
