name: Khopra Ridge
summary: >-
  Community lodges and quiet paths, high above the Kali Gandaki and face to face with Dhaulagiri.
  It comes back by Swanta and Poon Hill.
start: Nayapul
days:
  - { to: Ghandruk, via: [Birethanti, Chimrung, Syauli Bazar, Kimche] }
  - { to: Tadapani, via: [Bhaisi Kharka] }
  - { to: Dobato, via: [Meshar, Isharu] }
  - { to: Khopra, via: [Bayeli, Dhan Kharka] }
  - { to: Swanta, via: [Dhan Kharka] }
  - { to: Ghorepani, via: [Chitre] }
  - { to: Ulleri, via: [Poon Hill, Ghorepani, Nangethanti, Ban Thanti] }
  - { to: Nayapul, via: [Tikhedhunga, Sudame, Birethanti] }
places:
  Meshar: { at: [83.75356, 28.41056], aboutM: 2950 }
  Isharu: { at: [83.74672, 28.41522], aboutM: 3130 }
  Dobato: { at: [83.73694, 28.42332], aboutM: 3400 }
  Bayeli: { at: [83.73457, 28.44079], aboutM: 3430 }
  Dhan Kharka: { at: [83.71335, 28.45839], aboutM: 3000 }
  Khopra: { at: [83.7083, 28.47202], aboutM: 3660 }
  Swanta: { at: [83.69099, 28.4352], aboutM: 2200 }
