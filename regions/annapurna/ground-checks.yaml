# Written by trek check --write. See docs/routes.md.

annapurna-base-camp:
  - { day: 1, from: Nayapul, to: Ghandruk, km: 11.77, month: 2024-04, covered: 0.149, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 9, from: Jhinu Danda, to: Nayapul, km: 16.79, month: 2024-04, covered: 0.106, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
annapurna-circuit:
  - { day: 1, from: Besisahar, to: Bahundanda, km: 16.62, month: 2024-03, covered: 0.685, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 2, from: Bahundanda, to: Chamje, km: 13.18, month: 2024-03, covered: 0.877, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 3, from: Chamje, to: Dharapani, km: 11.87, month: 2024-03, covered: 0.937, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 4, from: Dharapani, to: Chame, km: 15.1, month: 2024-03, covered: 1, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 5, from: Chame, to: Upper Pisang, km: 13.89, month: 2024-03, covered: 1, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 6, from: Upper Pisang, to: Manang, km: 19.26, month: 2024-04, covered: 0.116, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 6, from: Upper Pisang, to: Manang, km: 19.26, month: 2024-03, covered: 0.88, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 8, from: Manang, to: Manang, km: 15.25, month: 2024-04, covered: 1, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 9, from: Manang, to: Yak Kharka, km: 9.41, month: 2024-04, covered: 0.397, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 10, from: Yak Kharka, to: Thorong Phedi, km: 6.9, month: 2024-04, covered: 1, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 11, from: Thorong Phedi, to: Muktinath, km: 14.18, month: 2024-04, covered: 0.991, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 12, from: Muktinath, to: Jomsom, km: 18.31, month: 2024-04, covered: 0.95, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 13, from: Jomsom, to: Kalopani, km: 25.88, month: 2024-04, covered: 0.865, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 14, from: Kalopani, to: Tatopani, km: 23.67, month: 2024-04, covered: 0.951, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 15, from: Tatopani, to: Ghorepani, km: 14.75, month: 2024-04, covered: 0.95, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 16, from: Ghorepani, to: Nayapul, km: 20.98, month: 2024-04, covered: 1, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
annapurna-circuit-tilicho:
  - { day: 1, from: Besisahar, to: Bahundanda, km: 16.62, month: 2024-03, covered: 0.685, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 2, from: Bahundanda, to: Chamje, km: 13.18, month: 2024-03, covered: 0.877, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 3, from: Chamje, to: Dharapani, km: 11.87, month: 2024-03, covered: 0.937, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 4, from: Dharapani, to: Chame, km: 15.1, month: 2024-03, covered: 1, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 5, from: Chame, to: Upper Pisang, km: 13.89, month: 2024-03, covered: 1, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 6, from: Upper Pisang, to: Manang, km: 19.26, month: 2024-04, covered: 0.116, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 6, from: Upper Pisang, to: Manang, km: 19.26, month: 2024-03, covered: 0.88, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 8, from: Manang, to: Manang, km: 15.25, month: 2024-04, covered: 1, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 9, from: Manang, to: Shree Kharka, km: 8.3, month: 2024-04, covered: 0.902, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 10, from: Shree Kharka, to: Tilicho Base Camp, km: 5.98, month: 2024-04, covered: 0.812, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 11, from: Tilicho Base Camp, to: Shree Kharka, km: 16.54, month: 2024-04, covered: 0.932, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 12, from: Shree Kharka, to: Yak Kharka, km: 9.99, month: 2024-04, covered: 1, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 13, from: Yak Kharka, to: Thorong Phedi, km: 6.9, month: 2024-04, covered: 1, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 14, from: Thorong Phedi, to: Muktinath, km: 14.18, month: 2024-04, covered: 0.991, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 15, from: Muktinath, to: Jomsom, km: 18.31, month: 2024-04, covered: 0.95, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 16, from: Jomsom, to: Kalopani, km: 25.88, month: 2024-04, covered: 0.865, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 17, from: Kalopani, to: Tatopani, km: 23.67, month: 2024-04, covered: 0.951, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 18, from: Tatopani, to: Ghorepani, km: 14.75, month: 2024-04, covered: 0.95, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 19, from: Ghorepani, to: Nayapul, km: 20.98, month: 2024-04, covered: 1, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
poon-hill:
  - { day: 1, from: Nayapul, to: Ulleri, km: 10.43, month: 2024-04, covered: 1, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 2, from: Ulleri, to: Ghorepani, km: 7.81, month: 2024-04, covered: 1, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 3, from: Ghorepani, to: Tadapani, km: 11.13, month: 2024-04, covered: 0.256, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 5, from: Ghandruk, to: Nayapul, km: 11.77, month: 2024-04, covered: 0.151, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
kali-gandaki:
  - { day: 1, from: Jomsom, to: Marpha, km: 6.14, month: 2024-04, covered: 0.585, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 2, from: Marpha, to: Kalopani, km: 19.74, month: 2024-04, covered: 0.952, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 3, from: Kalopani, to: Tatopani, km: 23.67, month: 2024-04, covered: 0.951, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 4, from: Tatopani, to: Shikha, km: 8.03, month: 2024-04, covered: 0.909, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 5, from: Shikha, to: Ghorepani, km: 6.73, month: 2024-04, covered: 1, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 6, from: Ghorepani, to: Ulleri, km: 10.54, month: 2024-04, covered: 1, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 7, from: Ulleri, to: Nayapul, km: 10.43, month: 2024-04, covered: 1, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
khopra-ridge:
  - { day: 1, from: Nayapul, to: Ghandruk, km: 11.77, month: 2024-04, covered: 0.149, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 6, from: Swanta, to: Ghorepani, km: 4.62, month: 2024-04, covered: 0.63, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 7, from: Ghorepani, to: Ulleri, km: 10.54, month: 2024-04, covered: 1, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 8, from: Ulleri, to: Nayapul, km: 10.43, month: 2024-04, covered: 1, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
annapurna-circuit-short:
  - { day: 1, from: Dharapani, to: Chame, km: 15.1, month: 2024-03, covered: 1, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 2, from: Chame, to: Upper Pisang, km: 13.89, month: 2024-03, covered: 1, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 3, from: Upper Pisang, to: Ngawal, km: 10.08, month: 2024-03, covered: 0.801, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 4, from: Ngawal, to: Manang, km: 9.29, month: 2024-04, covered: 0.241, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 4, from: Ngawal, to: Manang, km: 9.29, month: 2024-03, covered: 0.966, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 6, from: Manang, to: Yak Kharka, km: 9.41, month: 2024-04, covered: 0.397, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 7, from: Yak Kharka, to: Thorong Phedi, km: 6.9, month: 2024-04, covered: 1, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 8, from: Thorong Phedi, to: Muktinath, km: 14.18, month: 2024-04, covered: 0.991, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
  - { day: 9, from: Muktinath, to: Jomsom, km: 18.31, month: 2024-04, covered: 0.95, credit: "GPS recording of a trek in spring 2024, published in elisectr/treks" }
