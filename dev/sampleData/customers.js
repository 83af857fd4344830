// Phone numbers are those that ACMA reserves for fiction.
const createCustomer = (name, email, phone, siteAddress, suburb) => ({
  name,
  email,
  phone,
  siteAddress,
  suburb,
});

// prettier-ignore
export const CUSTOMERS = {
  dental: createCustomer('Harbour Dental', 'desk@harbour.example', '0491 570 006', '12 Sample St', 'Balmain'),
  cafe: createCustomer('Corner Lane Cafe', 'hello@cornerlane.example', '0491 570 110', '3 Corner Lane', 'Newtown'),
  strata: createCustomer('Northside Strata', 'repairs@northside.example', '(02) 5550 4417', '17 Banksia Rd', 'Lane Cove'),
  kindy: createCustomer('Wattle Street Kindy', 'office@wattlekindy.example', '(02) 7010 2280', '41 Wattle St', 'Ryde'),
  motel: createCustomer('Bayview Motel', 'manager@bayview.example', '(02) 5550 9031', '220 Bayview Pde', 'Drummoyne'),
  bakery: createCustomer('Ferry Road Bakery', 'orders@ferryroad.example', '0491 570 313', '58 Ferry Rd', 'Glebe'),
  gym: createCustomer('Ironbark Fitness', 'team@ironbark.example', '0491 570 737', '9 Ironbark Ave', 'Marrickville'),
  vet: createCustomer('Parkside Vet', 'reception@parkside.example', '(02) 7010 6654', '104 Parkside Dr', 'Annandale'),
  chen: createCustomer('Mei Chen', 'mei.chen@home.example', '0491 571 266', '26 Jacaranda St', 'Ashfield'),
  oconnor: createCustomer('Liam O’Connor', 'liam.oconnor@home.example', '0491 571 491', '7 Myrtle Pl', 'Rozelle'),
  haddad: createCustomer('Nadia Haddad', 'nadia.haddad@home.example', '0491 571 804', '2/15 Grevillea Cres', 'Dulwich Hill'),
  papas: createCustomer('George Papas', 'george.papas@home.example', '0491 572 549', '83 Waratah Rd', 'Earlwood'),
  wilson: createCustomer('Ruth Wilson', 'ruth.wilson@home.example', '0491 572 665', '5 Fig Tree Cl', 'Haberfield'),
};
