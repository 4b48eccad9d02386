import { foldText } from './foldText';

test.each([
  ['Café', 'cafe\u0301'],
  ['Straße', 'STRASSE'],
  ['İstanbul’da ışık', 'istanbul’da ISIK'],
  ['Đà Nẵng', 'da nang'],
  ['ΟΔΟΣ', 'οδός'],
  ['Ёлка', 'елка'],
  ['مَدْرَسَة', 'مدرسه'],
  ['٢٠٢٧', '2027'],
  ['ＡＢＣ ｶﾞｽ', 'abc ガス'],
  ['of\ufb01\u00adce', 'office'],
])('folds %s and %s alike', (first, second) => {
  expect(foldText(first)).toBe(foldText(second));
});

test.each([
  ['कल', 'काल'],
  ['ข้าว', 'ขาว'],
  ['かき', 'かぎ'],
])('keeps the mark that tells %s from %s', (first, second) => {
  expect(foldText(first)).not.toBe(foldText(second));
});
