name: Annapurna Circuit
summary: >-
  The whole way round on foot: up the Marsyangdi to Manang, over Thorong La to Muktinath, down the
  Kali Gandaki and out by Poon Hill.
start: Besisahar
days:
  - { to: Bahundanda, via: [Bhulbhule, Ngadi, Lampata] }
  - { to: Chamje, via: [Ghermu, Syange, Jagat] }
  - { to: Dharapani, via: [Sattale, Tal, Khorte, Karte] }
  - to: Chame # The two positions keep to the road, as the 2024 walk did.
    via: [[84.34617, 28.5321], Bagarchhap, Danagyu, Timang, Thanchowk, [84.27894, 28.55095], Koto]
  - { to: Upper Pisang, via: [Thaleku, Bhratang, Dhikur Pokhari] }
  - { to: Manang, via: [Ghyaru, Ngawal, Mungji, Bhraga] }
  - rest
  # The position keeps to the path through old Bhraga, as the 2024 walk did.
  - { dayWalk: [Bhraga, [84.04412, 28.65992], Ice Lake, [84.04412, 28.65992], Bhraga] }
  - { to: Yak Kharka, via: [Gunsang] }
  - { to: Thorong Phedi, via: [Letdar] }
  - { to: Muktinath, via: [Thorong High Camp, Thorong La, Chabarbu] }
  - { to: Jomsom, via: [Jharkot, Khingga, Kagbeni, Ekle Bhatti] }
  - { to: Kalopani, via: [Marpha, Chhairo, Sauru, Kokhethanti] }
  - { to: Tatopani, via: [Ghasa, Pairothapla, Kopchepani, Thareswara, Dharap] }
  - { to: Ghorepani, via: [Birauta, Ghara, Shikha, Phalate, Chitre] }
  - to: Nayapul
    via: [Poon Hill, Ghorepani, Nangethanti, Ban Thanti, Ulleri, Tikhedhunga, Sudame, Birethanti]
