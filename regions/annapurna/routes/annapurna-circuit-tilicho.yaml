name: Annapurna Circuit with Tilicho Lake
summary: >-
  The full Circuit with a side valley above Manang. The path to Tilicho Base Camp crosses loose
  scree with falling stones, and the lake is a long, high day from there.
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
  - { to: Shree Kharka, via: [Khangsar] }
  - { to: Tilicho Base Camp }
  - { to: Shree Kharka, via: [Tilicho Lake Viewpoint, Tilicho Base Camp] }
  - { to: Yak Kharka, via: [Upper Khangsar] }
  - { to: Thorong Phedi, via: [Letdar] }
  - { to: Muktinath, via: [Thorong High Camp, Thorong La, Chabarbu] }
  - { to: Jomsom, via: [Jharkot, Khingga, Kagbeni, Ekle Bhatti] }
  - { to: Kalopani, via: [Marpha, Chhairo, Sauru, Kokhethanti] }
  - { to: Tatopani, via: [Ghasa, Pairothapla, Kopchepani, Thareswara, Dharap] }
  - { to: Ghorepani, via: [Birauta, Ghara, Shikha, Phalate, Chitre] }
  - to: Nayapul
    via: [Poon Hill, Ghorepani, Nangethanti, Ban Thanti, Ulleri, Tikhedhunga, Sudame, Birethanti]
places:
  Khangsar: { at: [83.97333, 28.66965], aboutM: 3750 }
  Shree Kharka: { at: [83.9535, 28.68025], aboutM: 4070 }
  Tilicho Base Camp: { at: [83.9065, 28.68014], aboutM: 4140 }
  Tilicho Lake Viewpoint: { at: [83.86436, 28.67746], aboutM: 5020, kind: viewpoint }
  Upper Khangsar: { at: [83.97196, 28.67694], aboutM: 4130 }
