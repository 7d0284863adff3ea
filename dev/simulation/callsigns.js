/** Enough for a full pack. The order gives the members of the trip their colors. */
export const CALLSIGNS = `
  Lena Mara Jonas Ilka Teo Noor Piet Ada Bruno Carla Dario Edda Finn Greta Hugo Ines
  Jurij Kaja Luca Maja Nils Olga Pavel Rita Sven Tjaša Urban Vera Wim Xenia Yara Zala
  Anouk Bastian Chiara Dmytro Elif Florian Giulia Henrik Iker Joëlle Kacper Liv Matteo Nika
  Oskar Paula Quentin Rosa Stijn Tomás Ulla Viktor Wanda Ximena Yusuf Zofia Amélie Bartek
  Cosima Oleksandra Emil Maximiliane
`
  .trim()
  .split(/\s+/);
