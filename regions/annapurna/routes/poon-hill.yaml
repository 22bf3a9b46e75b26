name: Ghorepani Poon Hill
summary: >-
  A short loop of stone stairs and rhododendron forest, with sunrise over Dhaulagiri and Annapurna
  South from Poon Hill and a night in Ghandruk.
start: Nayapul
days:
  - { to: Ulleri, via: [Birethanti, Sudame, Tikhedhunga] }
  - { to: Ghorepani, via: [Ban Thanti, Nangethanti] }
  - { to: Tadapani, via: [Poon Hill, Ghorepani, Deurali Pass, Deurali, Upper Ban Thanti] }
  - { to: Ghandruk, via: [Bhaisi Kharka] }
  - { to: Nayapul, via: [Kimche, Syauli Bazar, Chimrung, Birethanti] }
places:
  Deurali Pass: { at: [83.71272, 28.39549], aboutM: 3180, kind: viewpoint }
  Deurali: { at: [83.7291, 28.39682], aboutM: 2990 }
  Upper Ban Thanti: { name: Ban Thanti, at: [83.74899, 28.39425], aboutM: 2600 }
