const MODEL_LISTS = {
  Ford: 'Fiesta, Focus, Puma, Kuga, EcoSport, Mondeo, Ka, C-Max, S-Max, B-Max, Galaxy, Mustang, Ranger, Transit, Transit Custom, Explorer',
  Volkswagen:
    'Golf, Polo, Tiguan, T-Roc, T-Cross, Passat, Up, Touran, Touareg, Taigo, ID.3, ID.4, Caddy, Transporter',
  Vauxhall:
    'Corsa, Astra, Mokka, Grandland, Crossland, Insignia, Zafira, Adam, Viva, Frontera, Combo, Vivaro',
  BMW: '1 Series, 3 Series, 5 Series, 2 Series, 4 Series, X1, X3, X5, X2, Z4, i3, i4, iX, iX3',
  Audi: 'A3, A1, A4, Q3, Q5, Q2, A5, A6, Q7, TT, e-tron, Q4 e-tron',
  'Mercedes-Benz':
    'A-Class, C-Class, E-Class, GLA, GLC, CLA, B-Class, GLB, GLE, S-Class, EQA, EQC, Sprinter, Vito',
  Toyota: 'Yaris, Aygo, Corolla, C-HR, RAV4, Yaris Cross, Auris, Prius, Hilux, bZ4X',
  Nissan: 'Qashqai, Juke, Micra, Leaf, X-Trail, Note, Navara, Ariya',
  Kia: 'Sportage, Picanto, Ceed, Niro, Rio, Stonic, Sorento, XCeed, EV3, EV6',
  Hyundai: 'Tucson, i10, i20, i30, Kona, Ioniq, Ioniq 5, Santa Fe, Bayon, ix35',
  Peugeot: '208, 2008, 3008, 308, 108, 5008, 508, Partner, Rifter',
  Škoda: 'Octavia, Fabia, Karoq, Kodiaq, Superb, Kamiq, Scala, Enyaq, Citigo, Yeti',
  Renault: 'Clio, Captur, Megane, Kadjar, Zoe, Scenic, Arkana, Twingo, Trafic',
  MINI: 'Hatch, Cooper, Countryman, Clubman, Convertible',
  'Land Rover':
    'Range Rover Evoque, Discovery Sport, Range Rover Sport, Defender, Discovery, Range Rover, Range Rover Velar, Freelander',
  Citroën: 'C3, C1, C4, C3 Aircross, C5 Aircross, Berlingo',
  Honda: 'Jazz, Civic, CR-V, HR-V, ZR-V',
  SEAT: 'Ibiza, Leon, Arona, Ateca, Tarraco, Alhambra',
  Volvo: 'XC40, XC60, XC90, V40, V60, V90, S60, EX30',
  Fiat: '500, Panda, 500X, Tipo, Punto, Ducato',
  Mazda: 'Mazda2, Mazda3, CX-5, CX-30, MX-5, CX-3, Mazda6, CX-60',
  MG: 'ZS, HS, MG4, MG3, MG5',
  Suzuki: 'Swift, Vitara, Ignis, S-Cross, Jimny, Celerio',
  Dacia: 'Sandero, Duster, Jogger, Spring, Logan',
  Tesla: 'Model 3, Model Y, Model S, Model X',
  Jaguar: 'F-Pace, E-Pace, XE, XF, I-Pace, F-Type',
  Lexus: 'NX, UX, RX, CT, IS, ES, LBX',
  Cupra: 'Formentor, Born, Leon, Ateca',
  Mitsubishi: 'Outlander, ASX, L200, Shogun',
  Porsche: 'Macan, Cayenne, 911, Taycan, Boxster, Cayman',
  Jeep: 'Renegade, Compass, Avenger, Wrangler',
  BYD: 'Seal, Atto 3, Dolphin, Seal U',
  DS: 'DS 3, DS 4, DS 7',
  'Alfa Romeo': 'Giulia, Stelvio, Giulietta, Tonale',
  Abarth: '595, 695',
  Polestar: '2, 3, 4',
  Smart: 'Fortwo, Forfour',
  Subaru: 'Outback, Forester, XV, Impreza',
  SsangYong: 'Korando, Tivoli, Musso, Rexton',
  Isuzu: 'D-Max',
};

/** Makes and models common in UK stock, in their usual spelling, the more common first. */
export const MAKE_CATALOGUE = Object.entries(MODEL_LISTS).map(([make, modelList]) => ({
  make,
  models: modelList.split(', '),
}));
