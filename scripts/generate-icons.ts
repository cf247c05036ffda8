/** Renders the app icons and the splash image from assets/mascot.svg. */
import { readFileSync, writeFileSync } from "node:fs";

import { Resvg } from "@resvg/resvg-js";

import { PALETTES } from "../src/lib/themes";

type IconOptions = {
  size: number;
  /** The mascot's share of the image width. */
  scale: number;
  background?: string;
  /** Android draws notification and themed icons from the alpha channel alone. */
  isSilhouette?: boolean;
};

const MASCOT_SVG = readFileSync("assets/mascot.svg", "utf8");

function writeIcon(path: string, { size, scale, background, isSilhouette }: IconOptions): void {
  const mascot = isSilhouette ? MASCOT_SVG.replaceAll(/#[0-9A-F]{6}/g, "#FFFFFF") : MASCOT_SVG;
  const offset = (size * (1 - scale)) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    <g transform="translate(${offset} ${offset}) scale(${scale})">${mascot}</g>
  </svg>`;
  writeFileSync(path, new Resvg(svg, { background }).render().asPng());
}

const background = PALETTES.light.accentBackground;

writeIcon("assets/images/icon.png", { size: 1024, scale: 0.76, background });
writeIcon("assets/images/adaptive-icon.png", { size: 1024, scale: 0.52 });
writeIcon("assets/images/monochrome-icon.png", { size: 1024, scale: 0.52, isSilhouette: true });
writeIcon("assets/images/notification-icon.png", { size: 96, scale: 0.92, isSilhouette: true });
writeIcon("assets/images/splash-icon.png", { size: 1024, scale: 0.8 });
