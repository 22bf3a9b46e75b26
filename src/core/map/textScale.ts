import type {
  ExpressionSpecification as Expression,
  LayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

/** Beyond this, names hide the ground and each other. */
const LARGEST_SCALE = 1.5;

/** A size is a number or comes from `byZoom`, whose values follow their zooms. */
function scaled(size: number | Expression, scale: number): number | Expression {
  if (typeof size === 'number') return size * scale;
  return size.map((part, i) => (i > 2 && i % 2 === 0 ? Number(part) * scale : part)) as Expression;
}

/** The layer with its lettering enlarged as the user has asked, and never shrunk. */
export function withTextScale(layer: LayerSpecification, textScale: number): LayerSpecification {
  if (layer.type !== 'symbol' || !layer.layout?.['text-size']) return layer;
  const size = layer.layout['text-size'] as number | Expression;
  const scale = Math.max(1, Math.min(LARGEST_SCALE, textScale));
  return { ...layer, layout: { ...layer.layout, 'text-size': scaled(size, scale) } };
}
