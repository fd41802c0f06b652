/** Returns the HTTP calls that the viewing tests repeat. Each returns a supertest request. */
function createViewingClient(server) {
  const updateViewing = (member, { id }, body) =>
    server.requestAs(member).patch(`/viewings/${id}`).send(body);

  return {
    updateViewing,
    postViewing: (member, body) => server.requestAs(member).post("/viewings").send(body),
    getViewing: (member, { id }) => server.requestAs(member).get(`/viewings/${id}`),
    acceptViewing: (member, viewing, chosenSlot = viewing.slots[0]) =>
      updateViewing(member, viewing, { status: "accepted", chosenSlot }),
    declineViewing: (member, viewing, declineReason = "Already taken") =>
      updateViewing(member, viewing, { status: "declined", declineReason }),
    cancelViewing: (member, viewing, cancelReason) =>
      updateViewing(member, viewing, { status: "cancelled", cancelReason }),
    requestCheck: (member, { id }) =>
      server.requestAs(member).post(`/viewings/${id}/check-request`),
    rateViewing: (member, { id }, rating) =>
      server.requestAs(member).post(`/viewings/${id}/rating`).send({ rating }),
    getNotifications: (member) => server.requestAs(member).get("/notifications"),
  };
}

module.exports = { createViewingClient };
