/** Key codes of the printing keys, row by row on an ISO keyboard. */
const ROWS = [
  [10, 18, 19, 20, 21, 23, 22, 26, 28, 25, 29, 27, 24],
  [12, 13, 14, 15, 17, 16, 32, 34, 31, 35, 33, 30],
  [0, 1, 2, 3, 5, 4, 38, 40, 37, 41, 39, 42],
  [50, 6, 7, 8, 9, 11, 45, 46, 43, 47, 44],
];

/** A layer is a text for each row. A space is a key that types nothing here. */
const US = {
  plain: ["§1234567890-=", "qwertyuiop[]", "asdfghjkl;'\\", "`zxcvbnm,./"],
  shift: ["±!@#$%^&*()_+", "QWERTYUIOP{}", 'ASDFGHJKL:"|', "~ZXCVBNM<>?"],
  option: ["§¡™£¢∞§¶•ªº–≠", "œ∑´®†¥¨ˆøπ“‘", "åß∂ƒ©˙∆˚¬…æ«", "`Ω≈ç√∫˜µ≤≥÷"],
  shiftOption: ["±⁄€‹›ﬁﬂ‡°·‚—±", "Œ„´‰ˇÁ¨ˆØ∏”’", "ÅÍÎÏ˝ÓÔ ÒÚÆ»", "`¸˛Ç◊ı˜Â¯˘¿"],
  dead: { option: [14, 32, 34, 45, 50] },
};

const BRITISH = {
  ...US,
  shift: US.shift.with(0, "±!@£$%^&*()_+"),
  option: ["§¡€#¢∞§¶•ªº–≠", "œ∑´®†¥¨^øπ“‘", "åß∂ƒ©˙∆˚¬…æ«", "`Ω≈ç√∫~µ≤≥÷"],
  shiftOption: ["±⁄™‹›ﬁﬂ‡°·‚—±", "Œ„‰ÂÊÁËÈØ∏”’", "ÅÍÎÏÌÓÔ ÒÚÆ»", "ŸÛÙÇ◊ıˆ˜¯˘¿"],
};

const GERMAN = {
  plain: ["^1234567890ß´", "qwertzuiopü+", "asdfghjklöä#", "<yxcvbnm,.-"],
  shift: ['°!"§$%&/()=?`', "QWERTZUIOPÜ*", "ASDFGHJKLÖÄ'", ">YXCVBNM;:_"],
  option: ["„¡“¶¢[]|{}≠¿'", "«∑€®†Ω¨⁄øπ•±", "å‚∂ƒ©ªº∆@œæ‘", "≤¥≈ç√∫~µ∞…–"],
  shiftOption: ["“¬”#£ﬁ^\\˜·¯˙˚", "»„‰¸˝ˇÁÛØ∏° ", "ÅÍ™ÏÌÓıˆﬂŒÆ’", "≥‡ÙÇ◊‹›˘˛÷—"],
  dead: { plain: [10, 24], shift: [24], option: [32, 45] },
};

const FRENCH = {
  plain: ["@&é\"'(§è!çà)-", "azertyuiop^$", "qsdfghjklmù`", "<wxcvbn,;:="],
  shift: ["#1234567890°_", "AZERTYUIOP¨*", "QSDFGHJKLM%£", ">WXCVBN?./+"],
  option: ["• ë“‘{¶«¡Çø}—", "æÂê®†Úºîœπô€", "‡Ò∂ƒﬁÌÏÈ¬µÙ@", "≤‹≈©◊ß~∞…÷≠"],
  shiftOption: ["Ÿ´„”’[å»ÛÁØ]–", "ÆÅÊ‚™ŸªïŒ∏Ô¥", "Ω∑∆·ﬂÎÍË|Ó‰#", "≥›⁄¢√∫ı¿•\\±"],
  dead: { plain: [33, 42], shift: [33], option: [45], shiftOption: [18] },
};

const LAYERS = ["plain", "shift", "option", "shiftOption"];
const COMBINING = {
  "´": "\u0301",
  "`": "\u0300",
  "^": "\u0302",
  ˆ: "\u0302",
  "¨": "\u0308",
  "~": "\u0303",
  "˜": "\u0303",
};

function buildLayout(name, table) {
  const strokes = LAYERS.flatMap((layer) =>
    ROWS.flatMap((codes, row) =>
      codes.map((keyCode, column) => ({
        keyCode,
        name: table.plain[row][column],
        text: table[layer][row][column].trim(),
        shift: layer.startsWith("shift"),
        option: /option/i.test(layer),
        isDead: table.dead[layer]?.includes(keyCode) ?? false,
      })),
    ),
  );
  return {
    name: `com.apple.keylayout.${name}`,
    /** What a key gives under these modifiers. */
    press: (keyCode, shift, option) =>
      strokes.find((at) => at.keyCode === keyCode && at.shift === shift && at.option === option),
    /** The simplest stroke that types a character outright. */
    find: (character) => strokes.find(({ text, isDead }) => text === character && !isDead),
  };
}

export const LAYOUTS = {
  us: buildLayout("ABC", US),
  british: buildLayout("British", BRITISH),
  german: buildLayout("German", GERMAN),
  french: buildLayout("French", FRENCH),
};

/** What a dead key's accent and the next character type together. */
export function compose(accent, character) {
  if (character === " ") return accent;
  const composed = (character + COMBINING[accent]).normalize("NFC");
  return [...composed].length === 1 ? composed : accent + character;
}
