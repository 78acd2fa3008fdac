# Places with more hotels than their population suggests. The fields are those of cities.yaml, and
# `building` is the one kind that all of a place's hotels are drawn as.
Hallstatt: { id: 2776943, hotels: 9, building: chalet, small: true }
Zermatt: { id: 2657928, hotels: 90, building: chalet, small: true }
Banff: { id: 5892532, hotels: 45, building: chalet }
Chamonix: { id: 3027301, hotels: 70, building: chalet }
Interlaken: { id: 2660253, hotels: 60, building: chalet }
Queenstown: { id: 6204696, hotels: 90, building: chalet }
Dubrovnik: { id: 3201047, hotels: 110, building: villa }
Firá: { id: 252920, hotels: 140, building: villa }
Marrakesh: { id: 2542997, hotels: 600, building: villa }
Positano: { id: 3170051, hotels: 55, building: villa }
Venice: { id: 3164603, hotels: 520, building: villa }
Kuta: { id: 1639002, hotels: 420, building: pavilion }
Patong: { id: 6941772, hotels: 350, building: pavilion }
Siem Reap: { id: 1822214, hotels: 320, building: pavilion }
Ubud: { id: 1622846, hotels: 300, building: pavilion }
Athens: { id: 264371, hotels: 620 }
Boston: { id: 4930956, hotels: 240 }
Brugge: { id: 2800931, hotels: 110 }
Budapest: { id: 3054643, hotels: 560 }
Cancún: { id: 3531673, hotels: 260 }
Cannes: { id: 3028808, hotels: 130 }
Chiang Mai: { id: 1153671, hotels: 450 }
Chicago: { id: 4887398, hotels: 540 }
Copenhagen: { id: 2618425, hotels: 260 }
Cusco: { id: 3941584, hotels: 300 }
Dublin: { id: 2964574, hotels: 320 }
Edinburgh: { id: 2650225, hotels: 340 }
Florence: { id: 3176959, hotels: 540 }
Kraków: { id: 3094802, hotels: 330 }
Kyoto: { id: 1857910, hotels: 680 }
Las Vegas: { id: 5506956, hotels: 320 }
Miami: { id: 4164138, hotels: 220 }
Miami Beach: { id: 4164143, hotels: 230 }
Milan: { id: 3173435, hotels: 640 }
Munich: { id: 2867714, hotels: 520 }
New Orleans: { id: 4335045, hotels: 240 }
Nice: { id: 2990440, hotels: 220 }
Orlando: { id: 4167147, hotels: 380 }
Osaka: { id: 1853909, hotels: 820 }
Palma: { id: 2512989, hotels: 260 }
Porto: { id: 2735943, hotels: 300 }
Reykjavík: { id: 3413829, hotels: 120 }
Salzburg: { id: 2766824, hotels: 150 }
Sevilla: { id: 2510911, hotels: 300 }
Toronto: { id: 6167865, hotels: 520 }
Washington: { id: 4140963, hotels: 300 }
Zürich: { id: 2657896, hotels: 200 }
