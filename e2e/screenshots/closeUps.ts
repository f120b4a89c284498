import sharp from "sharp";

const drawn = (shapes) =>
  sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="900" height="900">${shapes}</svg>`))
    .blur(0.8)
    .jpeg()
    .toBuffer();

const ring = (radius, fill) => `<circle cx="450" cy="130" r="${radius}" fill="${fill}"/>`;

/** The two photos that the demo's shop asks for. */
export const tornSeal = () =>
  drawn(`
    <rect width="900" height="900" fill="#f1f3f5"/>
    ${ring(640, "#b0b8c0")}${ring(590, "#6f7882")}${ring(520, "#8b949e")}${ring(450, "#6f7882")}${ring(380, "#344458")}
    <path d="M590 500l2 52 26 30 2 52 42 62-12-70 6-34-36-42z" fill="#161c24"/>
    <path d="M662 720q-34 56 0 68q34-12 0-68M672 815q-26 42 0 52q26-10 0-52" fill="#60a5d7"/>`);

export function ratingPlate() {
  const lines = [380, 430, 480].map((y, row) => `<rect x="210" y="${y}" width="${420 - row * 90}" height="20"/>`);
  const bars = [..."3121413221312141322"].map(
    (width, bar) => `<rect x="${210 + bar * 26}" y="545" width="${width * 5}" height="90"/>`,
  );
  return drawn(`
    <rect width="900" height="900" fill="#dde1e5"/>
    <g transform="rotate(-6 450 450)" fill="#28343f">
      <rect x="160" y="220" width="590" height="465" rx="24" fill="#fbfbf8" stroke="#9aa3ad" stroke-width="6"/>
      <rect x="210" y="275" width="260" height="56"/><circle cx="660" cy="303" r="34"/>
      ${lines.join("")}${bars.join("")}
    </g>`);
}
