/** The `seller`, `buyer` and `reference` that a document freezes when it is issued. */
export function buildParties(business, ticket) {
  const { customer } = ticket;
  return {
    seller: {
      name: business.name,
      abn: business.abn,
      address: business.address,
      phone: business.phone,
      bankAccountName: business.bankAccountName,
      bankBsb: business.bankBsb,
      bankAccountNumber: business.bankAccountNumber,
    },
    buyer: {
      customerId: customer.id,
      name: customer.name,
      email: customer.email,
      siteAddress: ticket.siteAddress,
      suburb: ticket.suburb,
    },
    reference: `#${ticket.number} ${ticket.subject}`,
  };
}
