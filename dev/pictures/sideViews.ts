const SPOKE_ANGLES = [0, 72, 144, 216, 288];

function drawWheel(centerX: number): string {
  const spokes = SPOKE_ANGLES.map(
    (angle) => `<path d="M-5 -6L-11 -39h6L0 -17L5 -39h6L5 -6z" transform="rotate(${angle})"/>`,
  );

  return `<g transform="translate(${centerX} 418)">
    <path d="M-70 10a70 70 0 1 1 140 0z" fill="#0d0f12"/>
    <circle r="58" fill="#1b1d21"/><circle r="50" fill="none" stroke="#2b2e34" stroke-width="2"/>
    <circle r="41" fill="#14161a" stroke="url(#metal)" stroke-width="4"/>
    <circle r="27" fill="#555c66"/>
    <g fill="#d5dae0">${spokes.join('')}</g>
    <circle r="10" fill="url(#metal)"/><circle r="5" fill="#2b2e34"/>
  </g>`;
}

export function drawSide(): string {
  return `
    <ellipse cx="400" cy="472" rx="400" ry="30" fill="url(#shadow)"/>
    <path d="M392 207Q500 198 626 211" fill="none" stroke="#b9c0c9" stroke-width="5" stroke-linecap="round"/>
    <path fill="url(#paint)" d="M58 428Q42 400 46 362Q48 332 84 320Q150 300 246 294Q310 238 358 220
      Q390 209 470 208Q600 208 690 226L684 236Q716 270 738 304Q752 330 750 362Q758 392 742 424Z"/>
    <path fill="url(#glass)" stroke="#c9d0d8" stroke-width="3" stroke-linejoin="round"
      d="M280 297Q330 246 372 231Q410 221 480 221Q570 222 640 235Q660 252 664 266Q630 286 590 288Z"/>
    <path d="M440 223l-8 69h16l4 -70zM566 225l18 62h11l-18 -61z" fill="#0c0f13"/>
    <path d="M372 234l-36 59h34l34 -66zM500 224l-28 66h18l28 -66z" fill="#fff" opacity=".1"/>
    <path d="M242 297Q300 244 350 224Q308 256 268 297zM680 240Q704 266 722 294L700 292Q684 262 666 238z" fill="#1d2935"/>
    <path d="M96 330Q400 302 730 312" fill="none" stroke="#fff" stroke-width="2.5" opacity=".4"/>
    <path d="M270 394Q400 392 530 376L524 400H272z" opacity=".16"/>
    <path d="M272 300Q258 350 268 412M440 295Q436 360 442 412M594 290Q600 326 566 346" fill="none" stroke="#000" stroke-width="1.5" opacity=".45"/>
    <rect x="388" y="320" width="36" height="8" rx="4" fill="url(#metal)"/>
    <rect x="540" y="314" width="36" height="8" rx="4" fill="url(#metal)"/>
    <path d="M286 300q-2 -22 22 -22q16 2 14 20q-14 8 -36 2z" fill="url(#panel)" stroke="#000" stroke-opacity=".35"/>
    <path d="M52 346Q58 330 84 325L132 322Q116 344 52 352z" fill="#e9f3fb" stroke="#1b1d21" stroke-width="2"/>
    <path d="M676 310L738 306Q746 320 748 336Q704 334 676 310z" fill="#c81e2b" stroke="#4c0b10" stroke-width="2"/>
    <path d="M47 376h38l10 24H50z" fill="#15171b"/>
    <path d="M52 412H748L740 434H62z" fill="#20242a"/>
    ${drawWheel(180)}${drawWheel(616)}`;
}

/** A close-up of the rear door, with a dent and scratches. */
export function drawDamage(): string {
  return `<g transform="translate(-1130 -760) scale(3)">
    ${drawSide()}
    <ellipse cx="496" cy="356" rx="26" ry="14" fill="url(#shadow)" opacity=".4"/>
    <path d="M474 364q22 12 46 -2" fill="none" stroke="#fff" stroke-width="2" opacity=".35"/>
    <g fill="none" stroke="#f4f1ea" stroke-linecap="round">
      <path d="M456 364l22 -6l10 1l20 -7l28 -4" stroke-width="1.6"/>
      <path d="M468 367l26 -5l12 -4l20 -2M476 353l18 -4l16 -1" stroke-width=".7"/>
    </g>
    <ellipse cx="496" cy="356" rx="50" ry="27" fill="none" stroke="#ffd43b" stroke-width="2" transform="rotate(-8 496 356)"/>
  </g>`;
}
