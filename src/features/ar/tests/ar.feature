Feature: Camera view

  Scenario: Acceptance check 6: a denied camera links to system settings
    Given camera permission is denied
    When I open the AR tab
    Then I see "Camera access needed – Open Settings"
    When I press "Open Settings"
    Then system settings open

  Scenario: Acceptance check 7: demo mode works outside the UAE
    Given I am in London and demo mode is off
    When I open the AR tab
    Then I see "Outside UAE – open Map or Demo mode"
    When I turn demo mode on in Profile
    And I open the AR tab
    Then I see labels for "Opera Tower, Lake Tower"

  Scenario: Acceptance check 8: labels wait for a calibrated compass
    Given I am in Downtown with a compass accuracy of 40 degrees
    When I open the AR tab
    Then I see "Calibrate compass (move phone in a figure 8)"
    And I see no labels
    When the compass accuracy improves to 10 degrees
    Then I see labels for "Opera Tower, Lake Tower"
