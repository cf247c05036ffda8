import { joinTokens, selectWordTokens, toggleToken } from "./token-selection";
import { tokenizeText } from "./tokenize-text";

const TEXT = "我们明天去火车站买票回家";
const { tokens, selectedTokens } = selectWordTokens(TEXT, { text: "火车站", startIndex: 5 });

it("offers three tokens on each side of the word", () => {
  expect(joinTokens(TEXT, tokens)).toBe("明天去火车站买票回");
});

it.each([
  ["票", "火车站买票"],
  ["去", "去火车站"],
  ["火", "车站"],
  ["站", "火车"],
  ["车", "车"],
])("toggling %s selects %s", (tokenText, expected) => {
  const token = tokens.find(({ text }) => text === tokenText);

  expect(joinTokens(TEXT, toggleToken(tokens, selectedTokens, token))).toBe(expected);
});

it("keeps the only selected token", () => {
  expect(toggleToken(tokens, [tokens[0]], tokens[0])).toEqual([tokens[0]]);
});

it.each([
  ["银\n行", "银行"],
  ["sinh\nviên", "sinh viên"],
])("joins %j on one line", (text, expected) => {
  expect(joinTokens(text, tokenizeText(text))).toBe(expected);
});
