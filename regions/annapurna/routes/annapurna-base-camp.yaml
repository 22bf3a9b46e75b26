name: Annapurna Base Camp
summary: >-
  Up the Modi Khola gorge into the Annapurna Sanctuary, with a night at Machhapuchhre Base Camp to
  halve the last climb. After snow, ask about avalanches before passing Deurali.
start: Nayapul
days:
  - { to: Ghandruk, via: [Birethanti, Chimrung, Syauli Bazar, Kimche] }
  - { to: Chhomrong, via: [Komrong, Kimrong Khola] }
  - { to: Bamboo, via: [Sinuwa, Khuldighar] }
  - { to: Deurali, via: [Dovan, Himalaya] }
  - { to: Machhapuchhre Base Camp }
  - { to: Annapurna Base Camp }
  - { to: Bamboo, via: [Machhapuchhre Base Camp, Deurali, Himalaya, Dovan] }
  - { to: Jhinu Danda, via: [Khuldighar, Sinuwa, Chhomrong] }
  - { to: Nayapul, via: [New Bridge, Kyumi, Siwai, Syauli Bazar, Chimrung, Birethanti] }
places:
  Komrong: { at: [83.7976, 28.3958], aboutM: 2200 }
  Kimrong Khola: { at: [83.7947, 28.40569], aboutM: 1800 }
  Chhomrong: { at: [83.81828, 28.41849], aboutM: 2170 }
  Sinuwa: { at: [83.83849, 28.4353], aboutM: 2340 }
  Khuldighar: { at: [83.84875, 28.4512], aboutM: 2500 }
  Bamboo: { at: [83.85678, 28.45685], aboutM: 2310 }
  Dovan: { at: [83.86993, 28.46988], aboutM: 2500 }
  Himalaya: { at: [83.88866, 28.48476], aboutM: 2900 }
  Deurali: { at: [83.89838, 28.49747], aboutM: 3200 }
  Machhapuchhre Base Camp: { at: [83.90757, 28.52664], aboutM: 3700 }
  Annapurna Base Camp: { at: [83.87808, 28.53075], aboutM: 4130 }
  Jhinu Danda: { at: [83.82414, 28.40963], aboutM: 1780 }
  New Bridge: { at: [83.82558, 28.39854], aboutM: 1400 }
  Kyumi: { at: [83.81865, 28.37292], aboutM: 1330 }
  Siwai: { at: [83.81131, 28.35972], aboutM: 1380 }
