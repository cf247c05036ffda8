// @preval
// Babel runs this module at build time and bundles only its exports, so that the 20 MB of source
// data and OpenCC stay out of the app. Plain Node runs it when it is required.
const completeDictionary = require("@pinyin-pro/data/complete.json");
const modernDictionary = require("@pinyin-pro/data/modern.json");
const { Converter } = require("opencc-js/t2cn");

/** The modern dictionary lacks names and plain compounds (日本, 牛奶). The complete one adds the common ones. */
const MIN_ADDED_WORD_FREQUENCY = 1e-10;
/** The complete dictionary also has phrases (两个, 本书, 我会), which would hide the words in them. */
const PHRASE_PREFIX = /^[一两几第这那每各本该我你他她不很]/;
const FIRST_HAN_CODE_POINT = 0x4e00;
const LAST_HAN_CODE_POINT = 0x9fff;

/** @returns {Record<string, string>} The character that stands for each variant in a word's key. */
function mapCharacterVariants() {
  const convertFromHongKong = Converter({ from: "hk", to: "cn" });
  const convertFromTaiwan = Converter({ from: "tw", to: "cn" });
  const keysByVariant = {};
  for (let codePoint = FIRST_HAN_CODE_POINT; codePoint <= LAST_HAN_CODE_POINT; codePoint++) {
    const character = String.fromCodePoint(codePoint);
    const key = convertFromTaiwan(convertFromHongKong(character));
    if (key !== character) {
      keysByVariant[character] = key;
    }
  }
  return keysByVariant;
}

/**
 * @param {Record<string, string>} keysByVariant
 * @returns {Record<number, string>} Space-separated word keys, by their rounded -log2(frequency).
 */
function groupWordKeysByCost(keysByVariant) {
  const addedWords = Object.keys(completeDictionary).filter((word) => {
    const [, frequency] = completeDictionary[word];
    return frequency >= MIN_ADDED_WORD_FREQUENCY && !PHRASE_PREFIX.test(word);
  });
  const costs = new Map();
  for (const word of [...Object.keys(modernDictionary), ...addedWords]) {
    const [, frequency] = completeDictionary[word] ?? modernDictionary[word];
    const key = Array.from(word, (character) => keysByVariant[character] ?? character).join("");
    costs.set(key, Math.min(Math.round(-Math.log2(frequency)), costs.get(key) ?? Infinity));
  }

  const wordKeysByCost = {};
  for (const [key, cost] of costs) {
    wordKeysByCost[cost] = cost in wordKeysByCost ? `${wordKeysByCost[cost]} ${key}` : key;
  }
  return wordKeysByCost;
}

const keysByVariant = mapCharacterVariants();

module.exports = { keysByVariant, wordKeysByCost: groupWordKeysByCost(keysByVariant) };
