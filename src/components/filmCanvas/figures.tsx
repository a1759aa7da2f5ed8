import { memo } from "react";
import Svg from "react-native-svg";
import type { Size } from "../../ceph/geometry";
import type { Motion } from "./controller";
import { FigureLayer, type Layer } from "./figureLayer";
import { PlacedMarkers } from "./markers";

interface FiguresProps {
  layers: readonly Layer[] | undefined;
  markers: boolean;
  viewport: Size;
  motion: Motion;
}

/** Android draws an Svg into a bitmap of its own size, so it stays the size of the view. */
export const Figures = memo<FiguresProps>(function Figures({ layers, markers, viewport, motion }) {
  return (
    <Svg width={viewport.width} height={viewport.height}>
      {layers?.map((layer, index) => (
        <FigureLayer key={`${index} ${layer.look}`} view={motion.view} {...layer} />
      ))}
      {markers && <PlacedMarkers motion={motion} />}
    </Svg>
  );
});
