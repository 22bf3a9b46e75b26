name: Kali Gandaki Valley
summary: >-
  From Jomsom down the gorge between Dhaulagiri and Annapurna, on the bank away from the road where
  there is a path, to the hot spring at Tatopani and out by Poon Hill.
start: Jomsom
days:
  - { to: Marpha }
  - { to: Kalopani, via: [Chhairo, Sauru, Kokhethanti] }
  - { to: Tatopani, via: [Ghasa, Pairothapla, Kopchepani, Thareswara, Dharap] }
  - { to: Shikha, via: [Birauta, Ghara] }
  - { to: Ghorepani, via: [Phalate, Chitre] }
  - { to: Ulleri, via: [Poon Hill, Ghorepani, Nangethanti, Ban Thanti] }
  - { to: Nayapul, via: [Tikhedhunga, Sudame, Birethanti] }
