import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FieldFrame } from '@/components/field-frame';
import { PagePreview } from '@/components/printing/page-preview';
import { letterheadSample, type Sender } from '@/lib/printing/note/letterhead';
import { radii, shadows, sizes, space } from '@/lib/theme';

export function LetterheadPreview({ sender }: { sender: Sender }): ReactNode {
  const width = Math.min(useWindowDimensions().width, sizes.column) - 2 * space.gutter;
  const description = `The top of a dispatch note, ${sender.logo ? 'with' : 'without'} a logo`;
  return (
    <FieldFrame label="On dispatch notes" hint="Notes that are already made stay as they are.">
      <View style={styles.paper}>
        <PagePreview page={letterheadSample(sender)} width={width} description={description} />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  paper: { overflow: 'hidden', borderRadius: radii.chip, ...shadows.light },
});
