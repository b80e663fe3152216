Feature: Building page

  Scenario: Acceptance check 5: the page shows the gross yield
    Given a building whose 1BR rents for 120000 and sells for 1500000
    When I open its page
    Then the 1BR row shows "120,000", "1,500,000" and a yield of "8.00%"
