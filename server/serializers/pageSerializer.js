function serializePage({ items, nextCursor }, serializeItem) {
  return { items: items.map((item) => serializeItem(item)), nextCursor };
}

module.exports = { serializePage };
