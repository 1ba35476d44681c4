/** Draws `leftHalf` and its mirror image. */
function drawSymmetric(leftHalf: string): string {
  return `${leftHalf}<g transform="matrix(-1 0 0 1 800 0)">${leftHalf}</g>`;
}

function drawPlate(regNo: string, top: number): string {
  return `<g transform="translate(330 ${top})">
    <rect width="140" height="32" rx="4" fill="#f8fafc" stroke="#111" stroke-width="2"/>
    <path d="M1 1h14v30H1z" fill="#1d4ed8"/>
    <text x="77" y="24" text-anchor="middle" font-family="sans-serif" font-size="22" font-weight="700">${regNo}</text>
  </g>`;
}

const BODY = `
  <ellipse cx="400" cy="516" rx="330" ry="40" fill="url(#shadow)"/>
  ${drawSymmetric(`
    <rect x="172" y="410" width="68" height="112" rx="16" fill="#16181c"/>
    <path d="M190 470v48M206 470v50M222 470v48" stroke="#2b2e34" stroke-width="3"/>
    <path d="M212 262l-16 -6q-2 -26 -30 -24q-30 2 -30 18q2 14 46 16l22 8z" fill="url(#panel)"/>
    <path d="M284 132l14 -6" stroke="#b9c0c9" stroke-width="8" stroke-linecap="round"/>`)}
  <path fill="url(#paint)" d="M170 470Q158 380 168 322Q174 286 206 264Q236 184 268 146Q290 124 400 124
    Q510 124 532 146Q564 184 594 264Q626 286 632 322Q642 380 630 470Z"/>
  <path d="M168 452Q400 470 632 452L628 482Q400 498 172 482z" fill="#20242a"/>
  <path d="M300 474Q400 480 500 474L492 490H308z" fill="url(#metal)"/>`;

export function drawFront(regNo: string): string {
  const grilleBars = Array.from({ length: 15 }, (_, index) => `M${316 + index * 12} 328v60`);

  return `${BODY}
    <path d="M228 252Q252 186 280 152Q400 138 520 152Q548 186 572 252Q400 240 228 252z" fill="url(#glass)" stroke="#0c0f13" stroke-width="4"/>
    ${drawSymmetric(`
      <path d="M286 246q0 -26 22 -28v-14q0 -12 18 -12t18 12v14q22 2 22 24z" fill="#0c0f13" opacity=".6"/>
      <path d="M216 266Q226 300 290 318M310 254Q316 290 330 312" fill="none" stroke="#000" stroke-width="2" opacity=".22"/>
      <path d="M178 314Q236 314 288 330L284 356Q220 356 182 342z" fill="#1a222b" stroke="#0c0f13" stroke-width="2"/>
      <path d="M190 322v14M192 330L278 342" stroke="#f2f9ff" stroke-width="6" stroke-linecap="round"/>
      <path d="M184 392l62 12l10 36l-68 -6z" fill="#15171b"/>
      <circle cx="214" cy="418" r="7" fill="#dce8f2"/>`)}
    <path d="M420 147l-70 97h56l66 -95z" fill="#fff" opacity=".08"/>
    <path d="M300 322Q400 314 500 322L494 380Q490 394 470 394H330Q310 394 306 380z" fill="#101216" stroke="#cfd5dc" stroke-width="5"/>
    <path d="${grilleBars.join('')}" stroke="#59626d" stroke-width="3"/>
    <circle cx="400" cy="356" r="17" fill="#16181c" stroke="#e3e8ed" stroke-width="5"/>
    <path d="M284 430H516L528 458H272z" fill="#15171b"/>
    ${drawPlate(regNo, 406)}`;
}

export function drawRear(regNo: string): string {
  return `${BODY}
    <path d="M244 246Q260 196 284 164Q400 154 516 164Q540 196 556 246Q400 258 244 246z" fill="url(#glass)" stroke="#0c0f13" stroke-width="4"/>
    <path d="M430 160l-66 91h56l62 -89z" fill="#fff" opacity=".08"/>
    <path d="M400 246l76 -12" stroke="#0c0f13" stroke-width="5" stroke-linecap="round"/>
    <path d="M360 148h80" stroke="#c81e2b" stroke-width="5" stroke-linecap="round"/>
    <path d="M232 268Q222 340 240 398Q400 410 560 398Q578 340 568 268" fill="none" stroke="#000" stroke-width="2" opacity=".4"/>
    ${drawSymmetric(`
      <path d="M176 302Q240 296 312 306L302 332Q230 338 172 328z" fill="#9f1420" stroke="#4c0b10" stroke-width="2"/>
      <path d="M184 314Q240 310 298 317" fill="none" stroke="#ff6b6b" stroke-width="5" stroke-linecap="round"/>
      <path d="M196 428l56 4" stroke="#b91c1c" stroke-width="7" stroke-linecap="round"/>
      <rect x="208" y="464" width="62" height="16" rx="7" fill="#0c0f13" stroke="#cfd5dc" stroke-width="3"/>`)}
    <circle cx="400" cy="296" r="13" fill="none" stroke="#e3e8ed" stroke-width="4"/>
    <path d="M310 336H490L478 386H322z" opacity=".18"/>
    <path d="M250 414Q400 424 550 414" fill="none" stroke="#dfe4e9" stroke-width="4"/>
    ${drawPlate(regNo, 344)}`;
}
