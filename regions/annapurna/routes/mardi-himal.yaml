name: Mardi Himal
summary: >-
  One long ridge, from forest to open grass under Machhapuchhre. Start early for the viewpoint: the
  crest above High Camp is narrow, and cloud often closes in by noon.
start: Kande
days:
  - { to: Forest Camp, via: [Australian Camp, Pothana, Pitam Deurali] }
  - { to: Low Camp, via: [Rest Camp] }
  - { to: High Camp, via: [Badal Danda] }
  - to: Low Camp
    via: [Lower Viewpoint, Mardi Himal Viewpoint, Lower Viewpoint, High Camp, Badal Danda]
  - { to: Sidhing }
places:
  Kande: { at: [83.82427, 28.29287], aboutM: 1770 }
  Australian Camp: { at: [83.8283, 28.30446], aboutM: 2060 }
  Pothana: { at: [83.83045, 28.31343], aboutM: 1950 }
  Pitam Deurali: { at: [83.83002, 28.32992], aboutM: 2100 }
  Forest Camp: { at: [83.84322, 28.38355], aboutM: 2550 }
  Rest Camp: { at: [83.85004, 28.38787], aboutM: 2600 }
  Low Camp: { at: [83.85703, 28.40316], aboutM: 2970 }
  Badal Danda: { at: [83.85454, 28.41499], aboutM: 3250 }
  High Camp: { at: [83.86776, 28.43349], aboutM: 3550 }
  Lower Viewpoint: { at: [83.87709, 28.4486], aboutM: 3900, kind: viewpoint }
  Mardi Himal Viewpoint: { at: [83.88904, 28.45782], aboutM: 4200, kind: viewpoint }
  Sidhing: { at: [83.87471, 28.38481], aboutM: 1850 }
