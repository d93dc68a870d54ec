// What the keys of Apple's layouts type. A layer lists the four rows of printing keys, starting with
// the backquote key; the bottom row starts with the ISO section key. The characters were checked
// against the layouts that Eclipse Theia recorded from macOS. `dead` names keys by their US labels.

export const US = {
  plain: "`1234567890-= qwertyuiop[] asdfghjkl;'\\ §zxcvbnm,./",
  shift: '~!@#$%^&*()_+ QWERTYUIOP{} ASDFGHJKL:"| ±ZXCVBNM<>?',
  option: "`¡™£¢∞§¶•ªº–≠ œ∑´®†¥¨ˆøπ“‘ åß∂ƒ©˙∆˚¬…æ« §Ω≈ç√∫˜µ≤≥÷",
  shiftOption: "`⁄€‹›ﬁﬂ‡°·‚—± Œ„´‰ˇÁ¨ˆØ∏”’ ÅÍÎÏ˝ÓÔ\uf8ffÒÚÆ» ±¸˛Ç◊ı˜Â¯˘¿",
  dead: { option: "`euin" },
};

const BRITISH = {
  ...US,
  shift: '~!@£$%^&*()_+ QWERTYUIOP{} ASDFGHJKL:"| ±ZXCVBNM<>?',
  option: "`¡€#¢∞§¶•ªº–≠ œ∑´®†¥¨^øπ“‘ åß∂ƒ©˙∆˚¬…æ« §Ω≈ç√∫~µ≤≥÷",
  shiftOption: "Ÿ⁄™‹›ﬁﬂ‡°·‚—± Œ„‰ÂÊÁËÈØ∏”’ ÅÍÎÏÌÓÔ\uf8ffÒÚÆ» ±ÛÙÇ◊ıˆ˜¯˘¿",
};

const GERMAN = {
  plain: "<1234567890ß´ qwertzuiopü+ asdfghjklöä# ^yxcvbnm,.-",
  shift: ">!\"§$%&/()=?` QWERTZUIOPÜ* ASDFGHJKLÖÄ' °YXCVBNM;:_",
  option: "≤¡“¶¢[]|{}≠¿' «∑€®†Ω¨⁄øπ•± å‚∂ƒ©ªº∆@œæ‘ „¥≈ç√∫~µ∞…–",
  shiftOption: "≥¬”#£ﬁ^\\˜·¯˙˚ »„‰¸˝ˇÁÛØ∏°\uf8ff ÅÍ™ÏÌÓıˆﬂŒÆ’ “‡ÙÇ◊‹›˘˛÷—",
  dead: { plain: "§=", shift: "=", option: "un" },
};

const FRENCH = {
  plain: "<&é\"'(§è!çà)- azertyuiop^$ qsdfghjklmù` @wxcvbn,;:=",
  shift: ">1234567890°_ AZERTYUIOP¨* QSDFGHJKLM%£ #WXCVBN?./+",
  option: "≤\uf8ffë“‘{¶«¡Çø}— æÂê®†Úºîœπô€ ‡Ò∂ƒﬁÌÏÈ¬µÙ@ •‹≈©◊ß~∞…÷≠",
  shiftOption: "≥´„”’[å»ÛÁØ]– ÆÅÊ‚™ŸªïŒ∏Ô¥ Ω∑∆·ﬂÎÍË|Ó‰# Ÿ›⁄¢√∫ı¿•\\±",
  dead: { plain: "[\\", shift: "[", option: "n", shiftOption: "1" },
};

/** By the last part of the name that the Mac reports. */
export const WHOLE_LAYOUTS = new Map([
  ["US", US],
  ["ABC", US],
  ["British", BRITISH],
  ["German", GERMAN],
  ["French", FRENCH],
]);

/** These type no Latin letters, but their shortcuts are on the US keys. */
export const OTHER_SCRIPTS =
  /^(Russian|Ukrainian|Bulgarian|Greek|Hebrew|Arabic|Persian|Thai)|Hangul$/;

/** Layouts of which only the places of the letters are known. */
export const LETTER_ARRANGEMENTS = [
  [OTHER_SCRIPTS, US.plain],
  [/QWERTY\b|^(US|British|Australian|Irish|Canadian|Dutch|Danish|Norwegian|Swedish)/, US.plain],
  [/^(Finnish|Spanish|Portuguese|Brazilian|Italian-Pro|PolishPro|Romanian)/, US.plain],
  [/QWERTZ|^(German|Austrian|Swiss|Czech|Hungarian|Polish)/, GERMAN.plain],
  [/AZERTY|^(French|Belgian)/, FRENCH.plain],
  [/^Dvorak$/, "`1234567890[] ',.pyfgcrl/= aoeuidhtns-\\ §;qjkxbmwvz"],
  [/^Colemak$/, "`1234567890-= qwfpgjluy;[] arstdhneio'\\ §zxcvbkm,./"],
];
