Feature: Search

  Scenario: Acceptance check 9: best yield comes first, and a missing yield last
    Given these buildings in Dubai Marina:
      | name       | rent   | price   |
      | Rent Only  | 90000  |         |
      | Five       | 100000 | 2000000 |
      | Eight      | 120000 | 1500000 |
      | Price Only |        | 900000  |
      | Six        | 60000  | 1000000 |
    When I search for "marina" and sort by "Best yield"
    Then the results are "Eight, Six, Five, Rent Only, Price Only"
