Feature: Offline use

  Scenario: Acceptance check 11: the app works from its cache in airplane mode
    Given the app has synced once, with data to 31 July 2026
    When I start it two days later in airplane mode
    Then the Map shows prices and the data date
    And Search shows results and the data date
    And a building page shows its figures and the data date
