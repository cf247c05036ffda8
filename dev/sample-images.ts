export type Sample = {
  name: string;
  width: number;
  height: number;
  backgroundColor: string;
  panelColor: string;
  textColor: string;
  fontSize: number;
  /** Each block of lines is drawn on a panel of its own. */
  blocks: string[][];
  /** Clockwise, about the center of the image. */
  rotationDegrees?: number;
  hasRecognitionError?: boolean;
};

const CHAT_STYLE = {
  width: 1080,
  backgroundColor: "#DCE8E0",
  panelColor: "#FFFFFF",
  textColor: "#17211B",
  fontSize: 76,
};

const SIGN_STYLE = {
  width: 1400,
  backgroundColor: "#8FA3B3",
  panelColor: "#14395B",
  textColor: "#FFFFFF",
  fontSize: 96,
};

export const SAMPLES: Sample[] = [
  {
    ...CHAT_STYLE,
    name: "Chinese screenshot",
    height: 1080,
    blocks: [
      ["你明天有时间吗？"],
      ["我明天去银行取钱"],
      ["那我们下午三点在图书", "馆见面吧。"],
      ["好的，别忘了带雨伞！"],
    ],
  },
  {
    name: "Vietnamese notice",
    width: 1400,
    height: 1000,
    backgroundColor: "#B9814B",
    panelColor: "#FFF6DC",
    textColor: "#7A1712",
    fontSize: 84,
    blocks: [["THÔNG BÁO"], ["Sinh viên mượn sách ở thư", "viện vào buổi sáng."], ["Xin cảm ơn!"]],
  },
  {
    ...SIGN_STYLE,
    name: "English sign",
    height: 800,
    blocks: [["The bank opens at 9:30."], ["Don't wait outside.", "Send us an e-mail."]],
  },
  {
    ...CHAT_STYLE,
    name: "Tall screenshot",
    height: 3600,
    blocks: [
      ["早上好！"],
      ["今天天气真不错。"],
      ["周末你想做什么？"],
      ["我想去公园跑步，", "然后去超市买水果。"],
      ["要不要一起吃午饭？"],
      ["学校旁边有家饭馆，", "又便宜又好吃。"],
      ["坐地铁还是骑自行车？"],
      ["走路只要十分钟。"],
      ["我先给朋友打电话。"],
      ["他也喜欢吃饺子。"],
      ["晚上还可以看电影。"],
      ["太好了，再见！"],
    ],
  },
  {
    ...SIGN_STYLE,
    name: "Sideways sign",
    height: 1400,
    fontSize: 130,
    rotationDegrees: 90,
    blocks: [["歡迎來到火車站"], ["銀行在左邊", "醫院在右邊"]],
  },
  { ...SIGN_STYLE, name: "No text", height: 900, blocks: [] },
  { ...CHAT_STYLE, name: "Recognition error", height: 900, blocks: [], hasRecognitionError: true },
];
