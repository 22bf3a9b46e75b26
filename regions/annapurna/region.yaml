# Positions are [longitude, latitude].
id: annapurna
name: Annapurna
bounds: [83.3, 28.1, 84.7, 29.0] # west, south, east, north

# Published heights. They are preferred to the terrain, which rounds off passes and summits.
points:
  - { name: Thorong La, kind: pass, at: [83.9388, 28.7935], heightM: 5416 }
  - { name: Kang La, kind: pass, at: [84.124, 28.6889], heightM: 5310 }
  - { name: Larkya La, kind: pass, at: [84.5206, 28.6645], heightM: 5100 }
  - { name: Poon Hill, kind: summit, at: [83.6895, 28.4001], heightM: 3210 }
  - { name: Annapurna Base Camp, kind: place, at: [83.8781, 28.5307], heightM: 4130 }
  - { name: Mardi Himal Viewpoint, kind: summit, at: [83.889, 28.4578], heightM: 4200 }
  # The map data may name these in Devanagari only.
  - { name: Annapurna I, kind: summit, at: [83.8271, 28.5963], heightM: 8091 }
  - { name: Annapurna II, kind: summit, at: [84.1218, 28.535], heightM: 7937 }
  - { name: Annapurna III, kind: summit, at: [83.9891, 28.5854], heightM: 7555 }
  - { name: Annapurna IV, kind: summit, at: [84.0836, 28.5369], heightM: 7525 }
  - { name: Manaslu, kind: summit, at: [84.5597, 28.55], heightM: 8163 }

# Villages reported to have a safe drinking water station. The spot in the village is not known.
waterStations:
  - { village: Dharapani, at: [84.3584, 28.519] }
  - { village: Chame, at: [84.2423, 28.5507] }
  - { village: Pisang, at: [84.1475, 28.6154] }
  - { village: Manang, at: [84.0227, 28.6662] }
  - { village: Muktinath, at: [83.8646, 28.8162] }
  - { village: Kagbeni, at: [83.7837, 28.8372] }
  - { village: Jomsom, at: [83.7305, 28.7838] }
  - { village: Chhomrong, at: [83.8183, 28.4185] }

# Lodgings inside this outline are teahouses. It leaves out Pokhara and the highway towns.
trekkingArea:
  - [83.3, 29.0]
  - [83.3, 28.38]
  - [83.58, 28.38]
  - [83.66, 28.3]
  - [83.76, 28.28]
  - [83.86, 28.28]
  - [83.9, 28.295]
  - [84.03, 28.3]
  - [84.2, 28.22]
  - [84.42, 28.21]
  - [84.7, 28.21]
  - [84.7, 29.0]

# A credit is given only to the very file that it was written for.
knownSources:
  - sha256: ee3640ebac753928f8372534aced7bf72c21bacbdc6390c029ba80200b50918f
    credit: © OpenMapTiles (CC BY 4.0)
  - sha256: ce537653f10db41f59c87de4822a90ebf2d98799004a98c1efb7545307730e35
    credit: 'Elevation: NASA SRTM'
  - sha256: 5ec07fc05f7b93216db6099d2617780ef5d57d7818bf5599763339895011064e
    credit: 'Elevation: Jonathan de Ferranti, viewfinderpanoramas.org'
