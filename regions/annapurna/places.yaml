# Places that itineraries share. `at` is longitude, latitude, read from OpenStreetMap
# (© OpenStreetMap contributors, ODbL). `aboutM` is used only by the sample pack, which has no
# terrain. See docs/routes.md.

# Marsyangdi valley
Besisahar: { at: [84.37527, 28.23399], aboutM: 790 }
Bhulbhule: { at: [84.3715, 28.2904], aboutM: 860 }
Ngadi: { at: [84.39965, 28.30941], aboutM: 940 }
Lampata: { at: [84.40358, 28.33415], aboutM: 1110 }
Bahundanda: { at: [84.40631, 28.34306], aboutM: 1310 }
Ghermu: { at: [84.40292, 28.38185], aboutM: 1140 }
Syange: { at: [84.40206, 28.38727], aboutM: 1080 }
Jagat: { at: [84.4065, 28.41303], aboutM: 1290 }
Chamje: { at: [84.38914, 28.43786], aboutM: 1380 }
Sattale: { at: [84.37839, 28.44615], aboutM: 1500 }
Tal: { at: [84.37373, 28.46862], aboutM: 1680 }
Khorte: { at: [84.36125, 28.4993], aboutM: 1820 }
Karte: { at: [84.35904, 28.50626], aboutM: 1830 }
Dharapani: { at: [84.35839, 28.51901], aboutM: 1890 }
Bagarchhap: { at: [84.3396, 28.5335], aboutM: 2090 }
Danagyu: { at: [84.32509, 28.53311], aboutM: 2180 }
Timang: { at: [84.30492, 28.52711], aboutM: 2620 }
Thanchowk: { at: [84.28842, 28.54828], aboutM: 2640 }
Koto: { at: [84.26022, 28.55294], aboutM: 2610 }
Chame: { at: [84.24235, 28.55073], aboutM: 2670 }
Thaleku: { at: [84.22645, 28.55665], aboutM: 2740 }
Bhratang: { at: [84.19044, 28.5728], aboutM: 2820 }
Dhikur Pokhari: { at: [84.17941, 28.60234], aboutM: 3110 }
Upper Pisang: { at: [84.15304, 28.61636], aboutM: 3260 }
Ghyaru: { at: [84.13727, 28.64181], aboutM: 3700 }
Ngawal: { at: [84.10214, 28.64913], aboutM: 3690 }
Mungji: { at: [84.05348, 28.64923], aboutM: 3480 }
Bhraga: { at: [84.03985, 28.65719], aboutM: 3480 }
Ice Lake: { at: [84.05956, 28.67857], aboutM: 4620, kind: viewpoint }
Manang: { at: [84.02312, 28.66612], aboutM: 3550 }

# Thorong La
Gunsang: { at: [83.99872, 28.68453], aboutM: 3920 }
Yak Kharka: { at: [83.97385, 28.72277], aboutM: 4030 }
Letdar: { at: [83.97312, 28.73905], aboutM: 4220 }
# On the through path: the lodges' own path is mapped as a dead end.
Thorong Phedi: { at: [83.97247, 28.77689], aboutM: 4530 }
Thorong High Camp: { at: [83.9675, 28.78293], aboutM: 4880 }
Thorong La: { at: [83.9388, 28.7935], aboutM: 5416, kind: pass }
Chabarbu: { at: [83.89356, 28.81253], aboutM: 4200 }
Muktinath: { at: [83.86459, 28.8162], aboutM: 3660 }

# Kali Gandaki valley
Jharkot: { at: [83.84974, 28.81772], aboutM: 3530 }
Khingga: { at: [83.82837, 28.82011], aboutM: 3370 }
Kagbeni: { at: [83.78431, 28.83776], aboutM: 2850 }
Ekle Bhatti: { at: [83.77386, 28.81841], aboutM: 2820 }
Jomsom: { at: [83.7305, 28.78382], aboutM: 2750 }
Marpha: { at: [83.68623, 28.75192], aboutM: 2680 }
Chhairo: { at: [83.67928, 28.73331], aboutM: 2650 }
Sauru: { at: [83.63035, 28.69217], aboutM: 2560 }
Kokhethanti: { at: [83.59566, 28.66657], aboutM: 2530 }
Kalopani: { at: [83.59868, 28.6422], aboutM: 2540 }
Ghasa: { at: [83.64261, 28.59946], aboutM: 2010 }
Pairothapla: { at: [83.64632, 28.57678], aboutM: 1900 }
Kopchepani: { at: [83.6393, 28.56394], aboutM: 1640 }
Thareswara: { at: [83.64707, 28.54544], aboutM: 1500 }
Dharap: { at: [83.6587, 28.5273], aboutM: 1380 }
Tatopani: { at: [83.65396, 28.49759], aboutM: 1250 }

# Ghorepani and Ghandruk
Birauta: { at: [83.65288, 28.47107], aboutM: 1540 }
Ghara: { at: [83.65649, 28.45739], aboutM: 1770 }
Shikha: { at: [83.67196, 28.4442], aboutM: 2000 }
Phalate: { at: [83.6802, 28.4296], aboutM: 2210 }
Chitre: { at: [83.6955, 28.42256], aboutM: 2400 }
Ghorepani: { at: [83.69992, 28.4025], aboutM: 2870 }
Poon Hill: { at: [83.68951, 28.40011], aboutM: 3210, kind: viewpoint }
Nangethanti: { at: [83.71033, 28.38417], aboutM: 2490 }
Ban Thanti: { at: [83.73239, 28.36833], aboutM: 2200 }
Ulleri: { at: [83.73538, 28.35673], aboutM: 1980 }
Tikhedhunga: { at: [83.74226, 28.34907], aboutM: 1460 }
Sudame: { at: [83.74114, 28.33623], aboutM: 1280 }
Birethanti: { at: [83.77481, 28.3095], aboutM: 970 }
Nayapul: { at: [83.7679, 28.29815], aboutM: 960 }
Chimrung: { at: [83.79204, 28.32369], aboutM: 1100 }
Syauli Bazar: { at: [83.80199, 28.33987], aboutM: 1200 }
Kimche: { at: [83.80474, 28.3563], aboutM: 1640 }
Ghandruk: { at: [83.80779, 28.37686], aboutM: 1980 }
Bhaisi Kharka: { at: [83.77948, 28.38702], aboutM: 2500 }
Tadapani: { at: [83.76528, 28.39652], aboutM: 2680 }
