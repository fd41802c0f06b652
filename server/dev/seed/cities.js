function defineNeighborhoods(rows) {
  return rows.map(([district, postalCode, lat, lng, street]) => ({
    district,
    postalCode,
    lat,
    lng,
    street,
  }));
}

// Each outer neighborhood gets one listing, so that a city's map has price pins beside its clusters.
const CITIES = {
  newYork: {
    listingCount: 50,
    monthlyDeskPrice: 620,
    centralNeighborhoods: defineNeighborhoods([
      ["Flatiron", "10010", 40.7405, -73.9905, "W 22nd St"],
      ["SoHo", "10012", 40.7243, -73.9997, "Greene St"],
      ["Chelsea", "10001", 40.7478, -73.9985, "W 26th St"],
      ["Financial District", "10038", 40.7085, -74.0075, "John St"],
      ["Midtown", "10018", 40.7535, -73.9875, "W 39th St"],
      ["Dumbo", "11201", 40.7013, -73.9873, "Jay St"],
      ["Williamsburg", "11211", 40.7155, -73.9575, "N 6th St"],
    ]),
    outerNeighborhoods: defineNeighborhoods([
      ["Upper West Side", "10023", 40.7775, -73.98, "W 72nd St"],
      ["Astoria", "11106", 40.759, -73.927, "34th Ave"],
      ["Long Island City", "11101", 40.7455, -73.9475, "Jackson Ave"],
      ["Bushwick", "11237", 40.7045, -73.9262, "Troutman St"],
      ["Bedford-Stuyvesant", "11216", 40.6825, -73.9465, "Halsey St"],
      ["Gowanus", "11215", 40.6735, -73.987, "3rd Ave"],
      ["Upper East Side", "10021", 40.769, -73.957, "E 73rd St"],
    ]),
  },
  sanFrancisco: {
    listingCount: 28,
    monthlyDeskPrice: 590,
    centralNeighborhoods: defineNeighborhoods([
      ["SoMa", "94107", 37.7815, -122.3955, "Bryant St"],
      ["Mission", "94110", 37.7599, -122.4198, "Valencia St"],
      ["Jackson Square", "94111", 37.7966, -122.4028, "Pacific Ave"],
      ["Hayes Valley", "94102", 37.7765, -122.4241, "Hayes St"],
    ]),
    outerNeighborhoods: defineNeighborhoods([
      ["Dogpatch", "94107", 37.759, -122.3895, "Tennessee St"],
      ["Marina", "94123", 37.8003, -122.437, "Chestnut St"],
      ["Inner Sunset", "94122", 37.7638, -122.4665, "Irving St"],
    ]),
  },
  chicago: {
    listingCount: 26,
    monthlyDeskPrice: 410,
    centralNeighborhoods: defineNeighborhoods([
      ["West Loop", "60607", 41.8864, -87.6521, "W Fulton Market"],
      ["River North", "60654", 41.8924, -87.6341, "W Ohio St"],
      ["The Loop", "60603", 41.8805, -87.6295, "W Monroe St"],
      ["Wicker Park", "60622", 41.9088, -87.6766, "N Milwaukee Ave"],
    ]),
    outerNeighborhoods: defineNeighborhoods([
      ["Pilsen", "60608", 41.8578, -87.661, "W 18th St"],
      ["Lincoln Park", "60614", 41.922, -87.646, "W Webster Ave"],
      ["Logan Square", "60647", 41.927, -87.705, "W Logan Blvd"],
    ]),
  },
  austin: {
    listingCount: 20,
    monthlyDeskPrice: 430,
    centralNeighborhoods: defineNeighborhoods([
      ["Downtown", "78701", 30.2685, -97.7428, "Congress Ave"],
      ["East Austin", "78702", 30.2625, -97.7245, "E 6th St"],
      ["South Congress", "78704", 30.2489, -97.7501, "S Congress Ave"],
    ]),
    outerNeighborhoods: defineNeighborhoods([
      ["Clarksville", "78703", 30.279, -97.76, "W Lynn St"],
      ["Hyde Park", "78751", 30.304, -97.727, "Duval St"],
    ]),
  },
  boston: {
    listingCount: 18,
    monthlyDeskPrice: 520,
    centralNeighborhoods: defineNeighborhoods([
      ["Seaport", "02210", 42.3495, -71.0475, "Summer St"],
      ["Back Bay", "02116", 42.3503, -71.0791, "Newbury St"],
      ["Downtown", "02110", 42.3559, -71.0555, "Franklin St"],
    ]),
    outerNeighborhoods: defineNeighborhoods([
      ["Beacon Hill", "02114", 42.3592, -71.0705, "Charles St"],
      ["Fenway", "02215", 42.3445, -71.0985, "Boylston St"],
    ]),
  },
};

module.exports = { CITIES };
