export const teams = {
  'teams.cover.backwards': 'आख़िरी दिन, पहले दिन से पहले का नहीं हो सकता।',
  'teams.docket.noMatch': 'इन फ़िल्टर में कोई आख़िरी तारीख़ नहीं है',
  'teams.docket.clear': 'सभी आख़िरी तारीख़ें दिखाएँ',
};
