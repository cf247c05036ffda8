import fc from "fast-check";

const TEXT_PIECES = [
  ..."我明天去银行銀取钱學生⽅便𠮷",
  ..."sinh viên học hoà BÌNH don't e-mail 3.5".split(" "),
  "việt".normalize("NFD"),
  ..."   \n\r\u00A0\u200B\u0301。，.!'-😀",
];

export const languageArbitrary = fc.constantFrom("zh", "vi", "en");

export function createTextArbitrary(maxLength = 40) {
  const unit = fc.constantFrom(...TEXT_PIECES);
  return fc.oneof(
    { weight: 4, arbitrary: fc.string({ unit, maxLength, size: "max" }) },
    { weight: 1, arbitrary: fc.string({ unit: "binary", maxLength, size: "max" }) },
  );
}

export function createFrame(left: number, top: number, width: number, height: number) {
  return { left, top, width, height };
}

/** By default the whole line is one element, as ML Kit reports Chinese. */
export function createLine(text: string, frame, elements = [{ text, frame }]) {
  return { text, frame, elements, recognizedLanguages: [] };
}

/** Returns a recognition result with one block. */
export function createRecognitionResult(...lines) {
  const text = lines.map((line) => line.text).join("\n");
  return { text, blocks: [{ text, lines, recognizedLanguages: [] }] };
}
