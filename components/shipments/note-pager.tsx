import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useState } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/button';
import { PagePreview } from '@/components/printing/page-preview';
import { Text } from '@/components/text';
import type { Printout } from '@/lib/printing/page';
import { colors, radii, shadows, sizes, space } from '@/lib/theme';

/** At this width the note's smallest facts can be read on a screen. */
const READABLE_WIDTH = sizes.column - 2 * space.gutter;

/** A printout one page at a time, exactly as it prints. */
export function NotePager({ printout: { title, pages } }: { printout: Printout }): ReactNode {
  const [turnedTo, turnTo] = useState(0);
  const [zoomed, setZoomed] = useState(false);
  const room = Math.min(useWindowDimensions().width - 2 * space.gutter, READABLE_WIDTH);
  const index = Math.min(turnedTo, pages.length - 1);
  const page = pages[index];
  const place = `Page ${index + 1} of ${pages.length}`;
  return (
    <View style={styles.pager}>
      <View style={styles.bar}>
        {pages.length > 1 && (
          <IconButton
            label="Previous page"
            icon={ChevronLeft}
            disabled={index === 0}
            onPress={() => turnTo(index - 1)}
          />
        )}
        <Text variant="strong" role="status" center={pages.length > 1} style={styles.place}>
          {place}
        </Text>
        {pages.length > 1 && (
          <IconButton
            label="Next page"
            icon={ChevronRight}
            disabled={index === pages.length - 1}
            onPress={() => turnTo(index + 1)}
          />
        )}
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
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    backgroundColor: colors.navyTint,
  },
  place: { flex: 1, paddingHorizontal: space.md, color: colors.navy },
});
