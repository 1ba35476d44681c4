function drawAirVent(left: number): string {
  return `<g transform="translate(${left} 262)">
    <rect width="62" height="34" rx="8" fill="#0d0f12" stroke="#aab2bc" stroke-width="2"/>
    <path d="M8 10h46M8 17h46M8 24h46" stroke="#4a515b" stroke-width="2"/>
  </g>`;
}

function drawDial(centerX: number): string {
  return `<g transform="translate(${centerX} 278)" fill="none" stroke-linecap="round">
    <path d="M-18 18a26 26 0 1 1 36 0" stroke="#7dd3fc" stroke-width="3"/>
    <path d="M0 0l-14 12" stroke="#fb7185" stroke-width="3"/>
  </g>`;
}

function drawSeat(left: number): string {
  return `<g transform="translate(${left} 520)">
    <path d="M30 0H230Q262 4 276 90L300 540H-40L-16 90Q-2 4 30 0z" fill="#9a6a43"/>
    <path d="M62 2L34 540M198 2L226 540M60 40H200M56 90H204M52 150H208" stroke="#6f492b" stroke-width="3"/>
  </g>`;
}

export function drawInterior(): string {
  return `
    <path d="M0 -400H800V250L724 40Q400 4 76 40L0 250z" fill="#c3c0b9"/>
    <path d="M396 20h8v32h-8z" fill="#16181c"/>
    <rect x="340" y="48" width="120" height="38" rx="14" fill="url(#glass)" stroke="#16181c" stroke-width="5"/>
    <rect y="380" width="800" height="680" fill="#101215"/>
    <path d="M0 236Q400 186 800 236V420Q400 446 0 420z" fill="url(#trim)"/>
    <path d="M0 322Q400 306 800 322V346Q400 332 0 346z" fill="#9a6a43"/>
    <path d="M0 348Q400 334 800 348" fill="none" stroke="#cfd5dc" stroke-width="3"/>
    <path d="M560 372H750V410H560z" fill="none" stroke="#0d0f12" stroke-width="2"/>
    ${drawAirVent(22)}${drawAirVent(530)}${drawAirVent(716)}
    <rect x="132" y="240" width="176" height="76" rx="30" fill="#0a0c10"/>
    ${drawDial(176)}${drawDial(264)}
    <path d="M352 390H498L530 1060H320z" fill="url(#trim)" stroke="#0d0f12" stroke-width="3"/>
    <rect x="358" y="226" width="136" height="140" rx="12" fill="#0f1c2e" stroke="#aab2bc" stroke-width="3"/>
    <path d="M368 262h116M368 296h116M396 236v90M452 236v90" stroke="#24405f" stroke-width="4"/>
    <path d="M396 322V296H452V246" fill="none" stroke="#60a5fa" stroke-width="5" stroke-linejoin="round"/>
    <path d="M374 346h18M404 346h18M434 346h18M464 346h14" stroke="#94a3b8" stroke-width="10"/>
    <circle cx="426" cy="408" r="13" fill="url(#metal)"/>
    <rect x="398" y="452" width="56" height="84" rx="16" fill="#0d0f12" stroke="#aab2bc" stroke-width="2"/>
    <rect x="411" y="460" width="30" height="46" rx="12" fill="url(#metal)"/>
    ${drawSeat(50)}${drawSeat(540)}
    <g transform="translate(220 352)">
      <path d="M-104 -10H104V20L30 36L20 104H-20L-30 36L-104 20z" fill="#262a31" stroke="#aab2bc" stroke-width="2"/>
      <circle r="108" fill="none" stroke="#0d0f12" stroke-width="26"/>
      <circle r="111" fill="none" stroke="#3a3f48" stroke-width="6"/>
      <rect x="-46" y="-32" width="92" height="80" rx="32" fill="url(#trim)"/>
      <circle cy="6" r="14" fill="none" stroke="#e3e8ed" stroke-width="4"/>
    </g>`;
}
