name: Short Annapurna Circuit
summary: >-
  The high half of the Circuit, from the jeep stop at Dharapani over Thorong La to Jomsom. A night
  at Ngawal and a rest at Manang make up for the quick start.
start: Dharapani
days:
  - to: Chame # The two positions keep to the road, as the 2024 walk did.
    via: [[84.34617, 28.5321], Bagarchhap, Danagyu, Timang, Thanchowk, [84.27894, 28.55095], Koto]
  - { to: Upper Pisang, via: [Thaleku, Bhratang, Dhikur Pokhari] }
  - { to: Ngawal, via: [Ghyaru] }
  - { to: Manang, via: [Mungji, Bhraga] }
  - rest
  - { to: Yak Kharka, via: [Gunsang] }
  - { to: Thorong Phedi, via: [Letdar] }
  - { to: Muktinath, via: [Thorong High Camp, Thorong La, Chabarbu] }
  - { to: Jomsom, via: [Jharkot, Khingga, Kagbeni, Ekle Bhatti] }
