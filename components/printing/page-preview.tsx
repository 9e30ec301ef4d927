import { createElement, memo, useId, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, G, Image, Line, Path, Rect, Text } from 'react-native-svg';
import { WHITE, type Page, type Shape } from '@/lib/printing/page';
import { barsPath, svgNodes, viewBox, type SvgNode } from '@/lib/printing/svg';

const ELEMENTS = { text: Text, line: Line, rect: Rect, image: Image } as Record<SvgNode['tag'], ComponentType>;

function draw({ tag, attributes, text, clip }: SvgNode, key: string): ReactElement {
  const element = createElement(ELEMENTS[tag], { ...attributes, key }, text);
  if (!clip) return element;
  return (
    <G key={key}>
      <ClipPath id={key}>
        <Rect {...clip} />
      </ClipPath>
      <G clipPath={`url(#${key})`}>{element}</G>
    </G>
  );
}

/** A barcode is one path here: on a phone each element is a view of its own. */
function drawShape(shape: Shape, key: string): ReactElement[] {
  if (shape.kind === 'bars') return [<Path key={key} d={barsPath(shape)} />];
  return svgNodes(shape).map((node, index) => draw(node, `${key}-${index}`));
}

interface Props {
  page: Page;
  /** On screen. The height follows from the page's shape. */
  width: number;
  /** What a screen reader says in place of the picture. */
  description: string;
}

/** A page exactly as it prints. */
export const PagePreview = memo(function PagePreview({ page, width, description }: Props): ReactElement {
  const id = useId().replace(/\W/g, '');
  const height = (width * page.height) / page.width;
  return (
    <View accessible role="img" aria-label={description} style={{ width, height, backgroundColor: WHITE }}>
      <Svg width={width} height={height} viewBox={viewBox(page.width, page.height)}>
        {page.shapes.flatMap((shape, index) => drawShape(shape, `${id}-${index}`))}
      </Svg>
    </View>
  );
});
