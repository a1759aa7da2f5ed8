import figures from "../../assets/shapeModel.json";
import { ShapeModel } from "./model";

let model: ShapeModel | undefined;

/** Built on first use, so that it costs nothing at launch. */
export const bundledModel = (): ShapeModel => (model ??= new ShapeModel(figures));
