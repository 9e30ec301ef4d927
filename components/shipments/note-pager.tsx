import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useState } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, IconButton } from '@/components/button';
import { PagePreview } from '@/components/printing/page-preview';
import { Text } from '@/components/text';
import type { Paper } from '@/lib/printing/note/paper';
import type { Printout } from '@/lib/printing/page';
import { colors, radii, shadows, sizes, space } from '@/lib/theme';

/** At this width the note's smallest facts can be read on a screen. */
const READABLE_WIDTH = sizes.column - 2 * space.gutter;

type Props = { printout: Printout; paper: Paper; onPaper: (paper: Paper) => void };

/** A printout one page at a time, exactly as it prints. */
export function NotePager({ printout: { title, pages }, paper, onPaper }: Props): ReactNode {
  const [turnedTo, turnTo] = useState(0);
  const [zoomed, setZoomed] = useState(false);
  const room = Math.min(useWindowDimensions().width - 2 * space.gutter, READABLE_WIDTH);
  const index = Math.min(turnedTo, pages.length - 1);
  const page = pages[index];
  const otherPaper = paper === 'A4' ? 'Letter' : 'A4';
  const place = `Page ${index + 1} of ${pages.length}`;
  return (
    <View style={styles.pager}>
      <View style={styles.bar}>
        <Button
          compact
          kind="secondary"
          label={paper}
          name={`Paper: ${paper}. Change to ${otherPaper}`}
          onPress={() => onPaper(otherPaper)}
          style={styles.paper}
        />
        <View style={styles.pages}>
          {pages.length > 1 && (
            <IconButton
              label="Previous page"
              icon={ChevronLeft}
              disabled={index === 0}
              onPress={() => turnTo(index - 1)}
            />
          )}
          <Text variant="strong" tone="info" role="status" center style={styles.place}>
            {pages.length > 1 ? `${index + 1} of ${pages.length}` : '1 page'}
          </Text>
          {pages.length > 1 && (
            <IconButton
              label="Next page"
              icon={ChevronRight}
              disabled={index === pages.length - 1}
              onPress={() => turnTo(index + 1)}
            />
          )}
        </View>
        {room < READABLE_WIDTH && (
          <IconButton
            label={zoomed ? 'Zoom out' : 'Zoom in'}
            icon={zoomed ? ZoomOut : ZoomIn}
            onPress={() => setZoomed(!zoomed)}
          />
        )}
      </View>
      <ScrollView horizontal tabIndex={Platform.OS === 'web' ? 0 : undefined}>
        {page && <PagePreview page={page} width={zoomed ? READABLE_WIDTH : room} description={`${title}. ${place}`} />}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { overflow: 'hidden', borderRadius: radii.chip, backgroundColor: colors.white, ...shadows.light },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    backgroundColor: colors.navyTint,
  },
  paper: { minWidth: 64, borderRadius: radii.chip - space.xs },
  pages: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  place: { flexShrink: 1 },
});
